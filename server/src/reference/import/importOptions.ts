import { REFERENCE_LISTS } from '@field-notices/domain';
import { z } from 'zod';

export const IMPORT_KINDS = [...REFERENCE_LISTS, 'organisation'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const pair = z.string().regex(/^[^=]+=/, 'Write it as field=value');
const pairs = z.union([pair.transform((one) => [one]), z.array(pair)]).default([]);

/** The query of the upload route. The command's options have the same names. */
export const importOptionsSchema = z.strictObject({
  map: pairs.describe('field=Header: the column that holds a field. Join columns with +'),
  set: pairs.describe('field=value: one value for every row'),
  sheet: z.string().optional().describe("The workbook's sheet to read"),
  separator: z.string().min(1).max(3).optional().describe("The text file's separator"),
  skipBadRows: z.stringbool().default(false).describe('Load the rows that can be read'),
  force: z.stringbool().default(false).describe('Allow over a fifth of the list to be retired'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;
