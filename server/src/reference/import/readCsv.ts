import iconv from 'iconv-lite';
import { createReadStream } from 'node:fs';
import { PassThrough, Readable, pipeline } from 'node:stream';
import Papa from 'papaparse';
import { ApiError } from '../../api/ApiError';
import type { Row } from './Table';

/** Small enough that a block's rows die young, which keeps the heap from growing. */
const BLOCK_BYTES = 32 * 1024;
/** No real row spans this many, so an unclosed quote is caught before it swallows the file. */
const MAX_BLOCKS_IN_A_ROW = 16;

const unclosedQuote = (row: number): ApiError =>
  new ApiError(
    'invalid',
    `Row ${row} has a quotation mark that is unclosed or out of place, so the rows after it cannot ` +
      'be told apart. Inside a quoted value, write " as "".',
  );

const cutShort = (row: number): ApiError =>
  new ApiError(
    'invalid',
    `The file stops in the middle of row ${row}, so it may be cut short. If it is whole, end it ` +
      'with a line break.',
  );

/** The parser takes one kind of line end, and a file edited on two systems has both. */
async function* withPlainLineEnds(blocks: AsyncIterable<unknown>): AsyncGenerator<string> {
  let held = '';
  for await (const block of blocks) {
    const text = held + String(block);
    held = text.endsWith('\r') ? '\r' : '';
    yield text.slice(0, text.length - held.length).replace(/\r\n?/g, '\n');
  }
  if (held) yield '\n';
}

/** Streams a text file's rows, a block at a time. */
export async function* readCsv(
  path: string,
  encoding: string,
  separator?: string,
): AsyncGenerator<Row[]> {
  const bytes = createReadStream(path, { highWaterMark: BLOCK_BYTES });
  const decoded = pipeline(bytes, iconv.decodeStream(encoding), () => undefined);
  const text = Readable.from(withPlainLineEnds(decoded));
  const blocks = new PassThrough({ objectMode: true, highWaterMark: 1 });
  blocks.on('drain', () => text.resume());
  Papa.parse<string[]>(text, {
    newline: '\n',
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
  let earlier: string[][] = [];
  let last: string[][] = [];
  try {
    for await (const { data, errors } of blocks as AsyncIterable<Papa.ParseResult<string[]>>) {
      // A block's unfinished last row is parsed again with the next block.
      const fault = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
      blocksWithNoRow = data.length === 0 ? blocksWithNoRow + 1 : 0;
      if (fault || blocksWithNoRow > MAX_BLOCKS_IN_A_ROW)
        throw unclosedQuote(next + (fault?.row ?? 0));
      yield data.map((cells) => ({ number: next++, cells }));
      [earlier, last] = [last, data];
    }
  } finally {
    text.destroy();
  }
  // The final block holds only what follows the last line break.
  const width = last[0]?.length ?? 0;
  if (width > 1 && width < (earlier.at(-1)?.length ?? 0)) throw cutShort(next - 1);
}
