import {
  animalMatch,
  applyMatch,
  personMatch,
  rulesFor,
  vehicleMatch,
  type Match,
  type Matter,
} from '../subjects';
import type { Stamp } from '../time';
import { blankDraft, type DraftFields } from './draft';
import { streetOf } from './place';
import type { Notice } from './snapshot';

/** The next car along: the same street and offence, and nothing of the last car. */
export const nextVehicleAfter = (notice: Notice, now: Stamp): DraftFields => ({
  ...blankDraft('vehicle', now),
  offenceCode: notice.offenceCode,
  address: streetOf(notice.address),
});

function matchOf({ category, subject }: Matter): Match {
  if (category === 'vehicle') return vehicleMatch(subject);
  return category === 'person' ? personMatch(subject) : animalMatch(subject);
}

/** The same subject, place and time. The subject counts as a match, so it goes with its identifier. */
export function anotherOffenceAfter(notice: Notice): DraftFields {
  const { category, subject, occurredAt, address, latitude, longitude, accuracyMetres } = notice;
  const blank = blankDraft(category, occurredAt);
  return {
    ...blank,
    subject: rulesFor(category).toForm(subject),
    prefilled: applyMatch(blank, matchOf(notice)).prefilled,
    address,
    latitude,
    longitude,
    accuracyMetres,
  } as DraftFields;
}
