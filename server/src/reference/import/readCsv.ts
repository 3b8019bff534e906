import iconv from 'iconv-lite';
import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import Papa from 'papaparse';
import { ApiError } from '../../api/ApiError';
import type { Row } from './Table';

const BLOCK_BYTES = 256 * 1024;

const unclosedQuote = (row: number): ApiError =>
  new ApiError(
    'invalid',
    `Row ${row} has a quotation mark that is unclosed or out of place, so the rows after it cannot ` +
      'be told apart. Inside a quoted value, write " as "".',
  );

/** Streams a text file's rows, a block at a time. */
export async function* readCsv(
  path: string,
  encoding: string,
  separator?: string,
): AsyncGenerator<Row[]> {
  const bytes = createReadStream(path, { highWaterMark: BLOCK_BYTES });
  const text = bytes.pipe(iconv.decodeStream(encoding));
  const blocks = new PassThrough({ objectMode: true, highWaterMark: 1 });
  bytes.on('error', (error) => blocks.destroy(error));
  blocks.on('drain', () => text.resume());
  Papa.parse<string[]>(text, {
    // Empty rows would mislead the guess, but they count towards row numbers.
    delimiter: (opening) =>
      Papa.parse(opening, { delimiter: separator, preview: 1, skipEmptyLines: true }).meta
        .delimiter,
    chunk: (block) => void (blocks.write(block) || text.pause()),
    complete: () => blocks.end(),
    error: (error) => blocks.destroy(error),
  });

  let next = 1;
  let blocksWithNoRow = 0;
  try {
    for await (const { data, errors } of blocks as AsyncIterable<Papa.ParseResult<string[]>>) {
      // A block's unfinished last row is parsed again with the next block.
      const fault = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
      blocksWithNoRow = data.length === 0 ? blocksWithNoRow + 1 : 0;
      if (fault || blocksWithNoRow > 2) throw unclosedQuote(next + (fault?.row ?? 0));
      yield data.map((cells) => ({ number: next++, cells }));
    }
  } finally {
    bytes.destroy();
  }
}
