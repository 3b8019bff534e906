import { compactText } from '../text';

/** For each field that a match filled: what it held before, and the identifiers that it rests on. */
export type Prefilled = Record<string, { before: string; restsOn: string[] }>;

/** A subject's form, with a record of which parts of it came from a match. */
export interface Filling<Form> {
  subject: Form;
  prefilled: Prefilled;
}

/** What a register says of a subject. Each identifier lists the fields that go when it changes. */
export interface Match {
  values: Record<string, string | undefined>;
  identifiers: Record<string, string[]>;
}

/** Takes back all that was filled on the strength of these identifiers. */
function withdraw<Form>({ subject, prefilled }: Filling<Form>, changed: string[]): Filling<Form> {
  const result: Filling<Form> = { subject, prefilled: {} };
  for (const [field, entry] of Object.entries(prefilled)) {
    if (changed.includes(field)) continue;
    if (entry.restsOn.some((identifier) => changed.includes(identifier))) {
      result.subject = { ...result.subject, [field]: entry.before };
    } else {
      result.prefilled[field] = entry;
    }
  }
  return result;
}

const textOf = (form: object, field: string): string =>
  String((form as Record<string, unknown>)[field] ?? '');

/** Fills in a match, in place of any earlier one. What the register leaves blank stays as typed. */
export function applyMatch<Form extends object>(
  filling: Filling<Form>,
  { values, identifiers }: Match,
): Filling<Form> {
  const result = withdraw(filling, Object.keys(identifiers));
  for (const [field, value] of Object.entries(values)) {
    const isIdentifier = field in identifiers;
    const restsOn = Object.keys(identifiers).filter(
      (identifier) => values[identifier] && identifiers[identifier]?.includes(field),
    );
    // An identifier holds the search that found the match, or an earlier match: neither is kept.
    const before = isIdentifier ? '' : textOf(result.subject, field);
    if (value) result.prefilled[field] = { before, restsOn };
    if (value || field in filling.prefilled) {
      result.subject = { ...result.subject, [field]: value || before };
    }
  }
  return result;
}

/** Types into a field. If that changes who or what was matched, the match's details go. */
export function typeInto<Form extends object>(
  filling: Filling<Form>,
  field: string,
  text: string,
): Filling<Form> {
  const identifies = Object.values(filling.prefilled).some(({ restsOn }) =>
    restsOn.includes(field),
  );
  const differs = compactText(text) !== compactText(textOf(filling.subject, field));
  const { subject, prefilled } = identifies && differs ? withdraw(filling, [field]) : filling;
  return { subject: { ...subject, [field]: text }, prefilled };
}
