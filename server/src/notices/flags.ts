import {
  DOUBTFUL_SKEW_MS,
  MINUTE_MS,
  epochOf,
  formatMoney,
  paymentReferenceFor,
  type Notice,
  type Offence,
  type User,
} from '@field-notices/domain';
import type { Flag } from '../back-office/messages';

export type FlagCode =
  | 'retiredOffence'
  | 'differentPenalty'
  | 'differentOfficer'
  | 'wrongPaymentReference'
  | 'clockSkew'
  | 'numberNotAllocated'
  | 'numberSeenTwice'
  | 'differentBody'
  | 'tooMuchEvidence'
  | 'evidenceNotAsIssued'
  | 'unverifiedAuthor';

export const flag = (code: FlagCode, detail: string): Flag => ({ code, detail });

export const flagIf = (doubted: boolean, code: FlagCode, detail: string): Flag[] =>
  doubted ? [flag(code, detail)] : [];

/** What the server knows that bears on a notice. */
export interface NoticeFacts {
  offence: Offence | null;
  numberAllocated: boolean;
}

function offenceFlags({ category, penaltyCents }: Notice, offence: Offence | null): Flag[] {
  if (!offence?.active || offence.category !== category) {
    return [flag('retiredOffence', `The offence is not among the current ${category} offences`)];
  }
  if (offence.penaltyCents === penaltyCents) return [];
  const [issued, listed] = [penaltyCents, offence.penaltyCents].map(formatMoney);
  return [flag('differentPenalty', `Issued at ${issued}, and the list now says ${listed}`)];
}

function clockFlags({ clockSkewMs, issuedAt }: Notice): Flag[] {
  // A notice dated in the future proves a fast clock, even one that the phone never measured.
  const aheadMs = epochOf(issuedAt) - Date.now();
  const skewMs = aheadMs > DOUBTFUL_SKEW_MS ? aheadMs : (clockSkewMs ?? 0);
  if (Math.abs(skewMs) <= DOUBTFUL_SKEW_MS) return [];
  const minutes = Math.round(Math.abs(skewMs) / MINUTE_MS);
  return [
    flag('clockSkew', `The device's clock was ${minutes} min ${skewMs > 0 ? 'fast' : 'slow'}`),
  ];
}

/** A notice on a windscreen exists whatever the server thinks, so doubts never refuse one. */
export const noticeFlags = (notice: Notice, facts: NoticeFacts, sender: User): Flag[] => [
  ...offenceFlags(notice, facts.offence),
  ...clockFlags(notice),
  ...flagIf(
    !facts.numberAllocated,
    'numberNotAllocated',
    'The server has no record of giving this number to this device',
  ),
  ...flagIf(
    notice.paymentReference !== paymentReferenceFor(notice.noticeNumber),
    'wrongPaymentReference',
    'The payment reference does not follow from the notice number',
  ),
  ...flagIf(
    notice.issuedBy === sender.id && notice.officer.officerNumber !== sender.officerNumber,
    'differentOfficer',
    `The directory now gives the author's officer number as ${sender.officerNumber}`,
  ),
];
