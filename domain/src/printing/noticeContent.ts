import { formatMoney } from '../money';
import type { Notice } from '../notice/snapshot';
import { bpayReferenceOf } from '../numbering';
import { particularsOf, rulesFor, type Addressee, type Particular } from '../subjects';
import { formatClockTime, formatLongDate, type Stamp } from '../time';
import { wordingOf } from './wording';

/** What has happened to a notice since it was issued, as far as it shows in print. */
export interface Standing {
  copy?: boolean;
  withdrawnAt?: Stamp | null;
}

export interface Payment {
  amount: string;
  dueDate: string;
  reference: string;
  /** What the QR code holds. */
  code: string;
  opensPaymentPage: boolean;
  instructions: string;
  bpay: { billerCode: string; reference: string } | null;
}

/** Every word that a notice prints. The layouts see nothing else, so they cannot leak the rest. */
export interface NoticeContent {
  marks: string[];
  councilName: string;
  contacts: string[];
  title: string;
  number: string;
  issueDate: string;
  addressee: Addressee;
  subject: { heading: string; facts: Particular[] };
  offence: { description: string; facts: Particular[] };
  demand: { payment: Payment; rights: Particular[] } | { withdrawnOn: string };
}

const SUBJECT_HEADINGS = { vehicle: 'Vehicle', person: 'Person', animal: 'Animal' };

export function paymentOf({ council, paymentReference, ...notice }: Notice): Payment {
  return {
    amount: formatMoney(notice.penaltyCents),
    dueDate: formatLongDate(notice.dueDate),
    reference: paymentReference,
    code: council.paymentUrl.replace(/\{reference\}/g, paymentReference) || paymentReference,
    opensPaymentPage: council.paymentUrl !== '',
    instructions: wordingOf(council, 'paymentInstructions'),
    bpay: council.bpayBillerCode
      ? { billerCode: council.bpayBillerCode, reference: bpayReferenceOf(paymentReference) }
      : null,
  };
}

const rightsOf = ({ council, category }: Notice): Particular[] =>
  particularsOf({
    'Ask for a review': wordingOf(council, 'reviewWording'),
    'Ask for time to pay': wordingOf(council, 'paymentPlanWording'),
    'Nominate the driver': category === 'vehicle' ? wordingOf(council, 'nominationWording') : '',
    'Go to court': wordingOf(council, 'courtWording'),
    'If you do nothing': wordingOf(council, 'nonPaymentWording'),
  });

export function noticeContent(notice: Notice, { copy, withdrawnAt }: Standing): NoticeContent {
  const { council, occurredAt } = notice;
  const rules = rulesFor(notice.category);
  return {
    marks: [...(copy ? ['COPY'] : []), ...(council.sample ? ['SAMPLE: not a real notice'] : [])],
    councilName: council.name,
    contacts: [council.postalAddress, council.phone, council.email, council.website].filter(
      Boolean,
    ),
    title: wordingOf(council, 'noticeTitle'),
    number: notice.noticeNumber,
    issueDate: formatLongDate(notice.issuedAt),
    addressee: rules.addressee(notice.subject),
    subject: {
      heading: SUBJECT_HEADINGS[notice.category],
      facts: rules.particulars(notice.subject, occurredAt),
    },
    offence: {
      description: notice.offence.description,
      facts: particularsOf({
        When: `${formatLongDate(occurredAt)}, ${formatClockTime(occurredAt)}`,
        Where: notice.address || 'Recorded by GPS. Ask the council for details.',
        Code: notice.offenceCode,
        Legislation: notice.offence.legislationRef,
        Officer: notice.officer.officerNumber,
      }),
    },
    demand: withdrawnAt
      ? { withdrawnOn: formatLongDate(withdrawnAt) }
      : { payment: paymentOf(notice), rights: rightsOf(notice) },
  };
}
