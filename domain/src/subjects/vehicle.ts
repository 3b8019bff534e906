import { z } from 'zod';
import { nameText, shortText } from '../fields';
import { joinPresent, normalisePlate } from '../text';
import {
  MINUTE_MS,
  dateOf,
  epochOf,
  formatClockTime,
  formatDayFirst,
  stampSchema,
  type Stamp,
} from '../time';
import { THE_OWNER, particularsOf, problemIf, type SubjectRules } from './rules';

export const STATES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA', 'Other'] as const;

const PLATE = /^[A-Z0-9]{1,10}$/;

export const vehicleSubjectSchema = z.object({
  rego: z.string().regex(PLATE),
  state: shortText,
  make: shortText,
  model: shortText,
  colour: shortText,
  bodyType: shortText,
  restriction: nameText,
  bay: shortText,
  firstSeenAt: stampSchema.nullable(),
});
export type VehicleSubject = z.infer<typeof vehicleSubjectSchema>;
export type VehicleForm = VehicleSubject;

/** `2 h 15 min`, in the whole minutes that the notice prints. */
export function timeParked(firstSeenAt: Stamp, occurredAt: Stamp): string {
  const minuteOf = (stamp: Stamp): number => Math.floor(epochOf(stamp) / MINUTE_MS);
  const minutes = minuteOf(occurredAt) - minuteOf(firstSeenAt);
  return joinPresent([minutes >= 60 ? `${Math.floor(minutes / 60)} h` : '', `${minutes % 60} min`]);
}

function firstSeen(firstSeenAt: Stamp, occurredAt: Stamp): string {
  const sameDay = dateOf(firstSeenAt) === dateOf(occurredAt);
  return joinPresent([sameDay ? '' : formatDayFirst(firstSeenAt), formatClockTime(firstSeenAt)]);
}

export const vehicleRules: SubjectRules<VehicleForm, VehicleSubject> = {
  blank: {
    rego: '',
    state: '',
    make: '',
    model: '',
    colour: '',
    bodyType: '',
    restriction: '',
    bay: '',
    firstSeenAt: null,
  },
  errors: (form, { occurredAt }) => {
    const plate = normalisePlate(form.rego);
    const seenLater = form.firstSeenAt !== null && epochOf(form.firstSeenAt) > epochOf(occurredAt);
    return [
      ...problemIf(!PLATE.test(plate), 'rego', plate ? 'regoInvalid' : 'regoRequired'),
      ...problemIf(seenLater, 'firstSeenAt', 'firstSeenAfterOffence'),
    ];
  },
  warnings: (form) => problemIf(form.state === '', 'state', 'noState'),
  fromForm: (form) => ({ ...form, rego: normalisePlate(form.rego) }),
  toForm: (subject) => subject,
  summary: ({ rego, colour, make, model }) =>
    joinPresent([rego, joinPresent([colour, make, model])], ' · '),
  searchText: ({ rego }) => rego,
  identities: ({ rego }) => (rego ? [`plate:${rego}`] : []),
  addressee: () => ({ name: THE_OWNER, address: '' }),
  particulars: (subject, occurredAt) =>
    particularsOf({
      Registration: subject.rego,
      State: subject.state,
      Make: subject.make,
      Model: subject.model,
      Colour: subject.colour,
      'Body type': subject.bodyType,
      Sign: subject.restriction,
      'Bay or meter': subject.bay,
      'First seen': subject.firstSeenAt ? firstSeen(subject.firstSeenAt, occurredAt) : '',
      'Time parked': subject.firstSeenAt ? timeParked(subject.firstSeenAt, occurredAt) : '',
    }),
};
