import * as xlsx from '@e965/xlsx';
import { compactText } from '@field-notices/domain';
import { unzipSync } from 'fflate';
import { ApiError } from '../../api/ApiError';
import { MAX_WORKBOOK_BYTES, MEGABYTE } from './limits';
import type { Cell, Row, Table } from './Table';

const BATCH_ROWS = 5000;
/** A spreadsheet keeps this many digits of a number, and writes zeros for the rest. */
const KEPT_DIGITS = 15;

function cellOf(cell: xlsx.CellObject | undefined, date1904: boolean): Cell {
  if (cell?.t === 'e') return '#VALUE!';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  const format = String(cell.z ?? '');
  if (xlsx.SSF.is_date(format))
    return { date: xlsx.SSF.format('yyyy-mm-dd', cell.v, { date1904 }) };
  if (cell.v >= 10 ** KEPT_DIGITS) return cell.v.toExponential();
  // Such a format is how a sheet shows leading zeros, or the last zero of section 12.10.
  const shown: string = /^0+(\.0+)?$/.test(format) ? xlsx.SSF.format(format, cell.v) : '';
  return Number(shown || NaN) === cell.v ? shown : String(Number(cell.v.toPrecision(KEPT_DIGITS)));
}

function* batchesOf(sheet: xlsx.WorkSheet | undefined, date1904: boolean): Generator<Row[]> {
  const rows: (xlsx.CellObject[] | undefined)[] = sheet?.['!data'] ?? [];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    yield Array.from(rows.slice(start, start + BATCH_ROWS), (cells = [], place) => ({
      number: start + place + 1,
      cells: Array.from(cells, (cell) => cellOf(cell, date1904)),
    }));
  }
}

function parse(bytes: Buffer): xlsx.WorkBook {
  try {
    let unpacked = 0;
    unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) < 0 });
    if (unpacked <= MAX_WORKBOOK_BYTES) {
      return xlsx.read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false });
    }
  } catch {
    throw new ApiError('invalid', 'This workbook is damaged or cut short. Save it again.');
  }
  throw new ApiError(
    'tooLarge',
    `This workbook unpacks to over ${MAX_WORKBOOK_BYTES / MEGABYTE} MB. Save the sheet as CSV.`,
  );
}

/** The named sheet, or else every sheet that is not hidden. */
export function readWorkbook(bytes: Buffer, wanted?: string): Table[] {
  const { SheetNames, Sheets, Workbook } = parse(bytes);
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  const names = SheetNames.filter((name, place) =>
    wanted ? compactText(name) === compactText(wanted) : !Workbook?.Sheets?.[place]?.Hidden,
  );
  if (names.length === 0) {
    throw new ApiError('invalid', `Choose one of these with --sheet: ${SheetNames.join(', ')}.`);
  }
  return names.map((name) => ({
    name,
    isText: false,
    batches: () => batchesOf(Sheets[name], date1904),
  }));
}
