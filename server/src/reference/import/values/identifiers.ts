import { normaliseMicrochip, normalisePlate, vehicleSubjectSchema } from '@field-notices/domain';
import { Unreadable } from './Unreadable';

const LOST_DIGITS = new Unreadable(
  'was shortened by a spreadsheet, and its digits are lost. Export this column as text',
);

/** An offence code, in which `12.0` and `12` may differ. */
export function readCode(text: string): string | Unreadable {
  if (/^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i.test(text)) return LOST_DIGITS;
  if (text.includes('\n')) return new Unreadable('is more than one line');
  // A leading apostrophe tells a spreadsheet that digits are text.
  return text.startsWith("'") ? text.slice(1) : text;
}

/** A tag or an id, less what a program adds when it takes one for a quantity: `8,000,477.0`. */
export function readIdentifier(text: string): string | Unreadable {
  return readCode(
    /^(\d+|\d{1,3}(,\d{3})+)(\.0+)?$/.test(text) ? text.replace(/,|\..*/g, '') : text,
  );
}

/** Dropping any mark but a separator would turn `AB?123` into another car's plate. */
function readSeparated(text: string): string | Unreadable {
  const identifier = readIdentifier(text);
  return typeof identifier === 'string' && /[^\p{L}\p{N}\p{Pd} .·•*_]/u.test(identifier)
    ? new Unreadable('has marks that are not letters, digits or separators')
    : identifier;
}

export function readPlate(text: string): string | Unreadable {
  const identifier = readSeparated(text);
  if (identifier instanceof Unreadable) return identifier;
  const plate = normalisePlate(identifier);
  return vehicleSubjectSchema.shape.rego.safeParse(plate).success
    ? plate
    : new Unreadable('is not a plate of 1 to 10 letters and digits');
}

export function readMicrochip(text: string): string | Unreadable {
  const identifier = readSeparated(text);
  if (identifier instanceof Unreadable) return identifier;
  const chip = normaliseMicrochip(identifier);
  // What 9.56001E+14 becomes when it is opened and saved once more.
  if (/^[1-9]\d{5}0{9}$/.test(chip)) return LOST_DIGITS;
  return /\d/.test(chip) && chip.length <= 16
    ? chip
    : new Unreadable('is not one microchip number');
}
