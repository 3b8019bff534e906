import { organisationSettingsSchema, type Organisation } from '@field-notices/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { ApiError } from '../api/ApiError';
import type { Queries } from '../database/Database';
import { organisationSettings } from './tables';

export async function readOrganisation({ orm }: Queries, orgId: string): Promise<Organisation> {
  const [row] = await orm
    .select()
    .from(organisationSettings)
    .where(eq(organisationSettings.orgId, orgId));
  if (!row) {
    throw new ApiError(
      'notSetUp',
      "The council's details have not been loaded. Ask the office to import the organisation",
    );
  }
  return { ...row.settings, id: orgId };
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
