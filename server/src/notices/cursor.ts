import { z } from 'zod';
import { ApiError } from '../api/ApiError';

/** A place in a list that is ordered by a number and then by id. */
const cursorSchema = z.tuple([z.uuid(), z.string().regex(/^-?\d{1,18}$/), z.uuid()]);

export interface Cursor {
  epoch: string;
  rank: string;
  id: string;
}

export const formatCursor = ({ epoch, rank, id }: Cursor): string => [epoch, rank, id].join('_');

export function parseCursor(text: string): Cursor {
  const parsed = cursorSchema.safeParse(text.split('_'));
  if (!parsed.success) throw new ApiError('invalid', 'This cursor did not come from the server');
  const [epoch, rank, id] = parsed.data;
  return { epoch, rank, id };
}
