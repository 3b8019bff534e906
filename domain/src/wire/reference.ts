import { z } from 'zod';
import { organisationSchema } from '../organisation';
import { REFERENCE_LISTS, referenceSchemas } from '../reference';
import { replySchema } from './envelope';

export const REFERENCE_PAGE_SIZE = 5000;

/** `GET /reference` */
export const referenceQuerySchema = z.object({
  since: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(REFERENCE_PAGE_SIZE).default(REFERENCE_PAGE_SIZE),
  /** Asks for `remaining`, which costs a count, so a phone asks once for each download. */
  count: z.stringbool().default(false),
});

/** `key` is the server's number for a row: unique in its list, and kept when the row changes. */
const keyed = { key: z.int().min(1) };
const listSchema = z.enum(REFERENCE_LISTS);

export const referencePageSchema = replySchema.extend({
  organisation: organisationSchema,
  offences: z.array(referenceSchemas.offences.extend(keyed)),
  animals: z.array(referenceSchemas.animals.extend(keyed)),
  vehicles: z.array(referenceSchemas.vehicles.extend(keyed)),
  persons: z.array(referenceSchemas.persons.extend(keyed)),
  /** The keys of retired rows. */
  removed: z.record(listSchema, z.array(keyed.key)),
  /** Changes after `since` in each list, this page's included. */
  remaining: z.record(listSchema, z.int()).nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type ReferencePage = z.infer<typeof referencePageSchema>;
