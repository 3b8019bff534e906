import { chardet } from 'jschardet';
import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '../../api/ApiError';
import type { ImportOptions } from './importOptions';
import { checkFileSize } from './limits';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { Table } from './Table';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const SAMPLE_BYTES = 200_000;

/** Plain ASCII reads alike in every encoding, and a file's first accent may be on its last row. */
async function sampleOf(path: string): Promise<Buffer> {
  let start = 0;
  for await (const block of createReadStream(path) as AsyncIterable<Buffer>) {
    if (!isAscii(block))
      return buffer(createReadStream(path, { start, end: start + SAMPLE_BYTES }));
    start += block.length;
  }
  return buffer(createReadStream(path, { end: SAMPLE_BYTES }));
}

export async function openTables(path: string, options: ImportOptions): Promise<Table[]> {
  checkFileSize((await stat(path)).size);
  const { encoding, mimeType } = chardet.detect(await sampleOf(path), {
    includeEncodings: ENCODINGS,
    maxBytes: SAMPLE_BYTES,
    compatNames: false,
  });
  if (encoding) {
    const batches: Table['batches'] = () =>
      readCsv(path, encoding.replace('-sig', ''), options.separator);
    return [{ name: '', isText: true, batches }];
  }
  if (/spreadsheetml|zip/.test(mimeType ?? '')) {
    return readWorkbook(await readFile(path), options.sheet);
  }
  throw new ApiError(
    'unsupportedType',
    'This file is neither text nor an xlsx workbook. Save it as CSV or xlsx, with no password.',
  );
}
