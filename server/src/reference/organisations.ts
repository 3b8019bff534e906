import { organisationSettingsSchema, type Organisation } from '@field-notices/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { ApiError } from '../api/ApiError';
import type { Queries } from '../database/Database';
import { organisationSettings } from './tables';

export async function findOrganisation(
  { orm }: Queries,
  orgId: string,
): Promise<Organisation | null> {
  const [row] = await orm
    .select()
    .from(organisationSettings)
    .where(eq(organisationSettings.orgId, orgId));
  return row ? { ...row.settings, id: orgId } : null;
}

export async function readOrganisation(queries: Queries, orgId: string): Promise<Organisation> {
  const organisation = await findOrganisation(queries, orgId);
  if (!organisation) {
    throw new ApiError(
      'notSetUp',
      "The council's details have not been loaded. Ask the office to import the organisation",
    );
  }
  return organisation;
}

/** Replaces all of the organisation's settings. Those left out return to their defaults. */
export async function saveOrganisation(
  { orm }: Queries,
  orgId: string,
  input: z.input<typeof organisationSettingsSchema>,
): Promise<void> {
  const settings = organisationSettingsSchema.parse(input);
  await orm
    .insert(organisationSettings)
    .values({ orgId, settings })
    .onConflictDoUpdate({ target: organisationSettings.orgId, set: { settings } });
}
