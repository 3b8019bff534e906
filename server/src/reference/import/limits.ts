import { ApiError } from '../../api/ApiError';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 500 * MEGABYTE;
/** A workbook is read whole, and this is what keeps that under 512 MB of memory. */
export const MAX_WORKBOOK_BYTES = 30 * MEGABYTE;
export const MAX_ROWS = 5_000_000;
export const MAX_OFFENCES = 20_000;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new ApiError('tooLarge', `A file may be at most ${MAX_FILE_BYTES / MEGABYTE} MB.`);
  }
}
