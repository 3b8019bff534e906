import { NO_POSITION, type Category, type Position } from '../fields';
import type { Offence } from '../reference';
import {
  problemIf,
  rulesFor,
  type FormContext,
  type Matter,
  type Prefilled,
  type Problem,
  type SubjectForms,
} from '../subjects';
import { cleanText } from '../text';
import { DAY_MS, dateOf, epochOf, type Stamp } from '../time';

/** What a ranger fills in on Details. */
export interface DraftFieldsOf<C extends Category> extends Position {
  category: C;
  subject: SubjectForms[C];
  prefilled: Prefilled;
  offenceCode: string;
  address: string;
  occurredAt: Stamp;
  notes: string;
}
export type DraftFields = { [C in Category]: DraftFieldsOf<C> }[Category];

export const blankDraft = <C extends Category>(category: C, now: Stamp): DraftFieldsOf<C> => ({
  category,
  subject: rulesFor(category).blank,
  prefilled: {},
  offenceCode: '',
  address: '',
  occurredAt: now,
  notes: '',
  ...NO_POSITION,
});

function cleanSubject<Form extends object>(form: Form): Form {
  const entries = Object.entries(form).map(([field, value]: [string, unknown]) => [
    field,
    typeof value === 'string' ? cleanText(value) : value,
  ]);
  return Object.fromEntries(entries) as Form;
}

/** The subject as it would be issued. */
export const matterOf = ({ category, subject }: DraftFields): Matter =>
  ({ category, subject: rulesFor(category).fromForm(cleanSubject(subject)) }) as Matter;

function subjectProblems(fields: DraftFields, now: Stamp, kind: 'errors' | 'warnings'): Problem[] {
  const context: FormContext = { today: dateOf(now), occurredAt: fields.occurredAt };
  const problems = rulesFor(fields.category)[kind](cleanSubject(fields.subject), context);
  return problems.map(({ field, code }) => ({ field: `subject.${field}`, code }));
}

export function offenceErrors(
  fields: Pick<DraftFields, 'category' | 'offenceCode'>,
  offence: Offence | null,
): Problem[] {
  if (fields.offenceCode === '') return [{ field: 'offenceCode', code: 'offenceRequired' }];
  if (!offence?.active) return [{ field: 'offenceCode', code: 'offenceRetired' }];
  return problemIf(offence.category !== fields.category, 'offenceCode', 'offenceWrongCategory');
}

/** Only a phone whose clock had reset would date an offence this far back. */
const IMPLAUSIBLE_AGE_MS = 10 * 365 * DAY_MS;

const ageOf = ({ occurredAt }: DraftFields, now: Stamp): number =>
  epochOf(now) - epochOf(occurredAt);

/** What must be put right on Details, in the form's order. `offence` is the draft's, as now listed. */
export const detailErrors = (
  fields: DraftFields,
  offence: Offence | null,
  now: Stamp,
): Problem[] => [
  ...subjectProblems(fields, now, 'errors'),
  ...offenceErrors(fields, offence),
  ...problemIf(
    fields.latitude === null && !cleanText(fields.address),
    'address',
    'addressRequired',
  ),
  ...problemIf(ageOf(fields, now) < 0, 'occurredAt', 'occurredInFuture'),
  ...problemIf(ageOf(fields, now) > IMPLAUSIBLE_AGE_MS, 'occurredAt', 'occurredImplausible'),
];

export const evidenceErrors = (category: Category, photoCount: number): Problem[] =>
  problemIf(category === 'vehicle' && photoCount === 0, 'evidence', 'photoRequired');

/** Doubts about the details, for Review. */
export const detailWarnings = (fields: DraftFields, now: Stamp): Problem[] => [
  ...subjectProblems(fields, now, 'warnings'),
  // Coordinates are never printed, so the notice would name no place.
  ...problemIf(fields.latitude !== null && !cleanText(fields.address), 'address', 'noPlaceName'),
  ...problemIf(ageOf(fields, now) > DAY_MS, 'occurredAt', 'occurredLongAgo'),
];
