import { z } from 'zod';
import { addressText, nameText, shortText } from '../fields';
import { joinPresent, searchWords } from '../text';
import {
  ageOn,
  calendarDateSchema,
  dateOf,
  formatDayFirst,
  parseDayFirst,
  type CalendarDate,
} from '../time';
import { problemIf, type Problem, type SubjectRules } from './rules';

const ADULT_AGE = 18;
const OLDEST_AGE = 125;
const NO_ID = { idType: '', idNumber: '' };

export const personSubjectSchema = z.object({
  kind: z.enum(['individual', 'company']),
  fullName: nameText.min(1),
  dob: calendarDateSchema.nullable(),
  address: addressText,
  idType: shortText,
  idNumber: shortText,
  idNotSighted: z.boolean(),
});
export type PersonSubject = z.infer<typeof personSubjectSchema>;
/** The birth date is kept as typed, so that a half-typed one survives in a draft. */
export type PersonForm = Omit<PersonSubject, 'dob'> & { dob: string };

const birthDateOf = (form: PersonForm): CalendarDate | null =>
  form.kind === 'individual' ? parseDayFirst(form.dob) : null;

function birthDateErrors(form: PersonForm, today: CalendarDate): Problem[] {
  if (form.kind === 'company' || form.dob === '') return [];
  const dob = birthDateOf(form);
  if (dob === null || ageOn(dob, today) > OLDEST_AGE) return [{ field: 'dob', code: 'dobInvalid' }];
  return problemIf(dob > today, 'dob', 'dobFuture');
}

export const personRules: SubjectRules<PersonForm, PersonSubject> = {
  blank: {
    kind: 'individual',
    fullName: '',
    dob: '',
    address: '',
    idType: '',
    idNumber: '',
    idNotSighted: false,
  },
  errors: (form, { today }) => [
    ...problemIf(form.fullName === '', 'fullName', 'nameRequired'),
    ...birthDateErrors(form, today),
  ],
  warnings: (form, { occurredAt }) => {
    const dob = birthDateOf(form);
    return [
      ...problemIf(dob !== null && ageOn(dob, dateOf(occurredAt)) < ADULT_AGE, 'dob', 'under18'),
      ...problemIf(form.address === '', 'address', 'noAddress'),
    ];
  },
  fromForm: (form) => ({
    ...form,
    dob: birthDateOf(form),
    ...(form.idNotSighted && NO_ID),
    ...(form.kind === 'company' && { ...NO_ID, idNotSighted: false }),
  }),
  toForm: (subject) => ({ ...subject, dob: subject.dob ? formatDayFirst(subject.dob) : '' }),
  summary: ({ fullName }) => fullName,
  searchText: ({ fullName }) => fullName,
  identities: ({ fullName, dob, address }) => {
    const name = searchWords(fullName).sort().join(' ');
    if (!name) return [];
    const marks = [dob, searchWords(address).join('')].filter(Boolean);
    return (marks.length > 0 ? marks : ['']).map((mark) =>
      joinPresent([`person:${name}`, mark], '|'),
    );
  },
  addressee: ({ fullName, address }) => ({ name: fullName, address }),
  particulars: () => [],
};
