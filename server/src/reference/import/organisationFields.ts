import type { Field } from './Field';
import { readIdentifier } from './values/identifiers';
import { Unreadable } from './values/Unreadable';

const WORDING = '(wording|text)?';

function readCount(text: string): number | Unreadable {
  const digits = /^(\d+)(\.0+)?( days)?$/i.exec(text)?.[1];
  return digits ? Number(digits) : new Unreadable('is not a whole number');
}

export const ORGANISATION_FIELDS: Field[] = [
  { name: 'name', headings: ['(council|organi[sz]ation)?name|council'], required: true },
  {
    name: 'prefix',
    headings: ['(notice)?(number)?prefix'],
    required: true,
    read: (text) => text.toUpperCase(),
  },
  { name: 'defaultDueDays', headings: ['(default)?duedays|daystopay'], read: readCount },
  { name: 'refillLevel', headings: ['refilllevel'], read: readCount },
  { name: 'phone', headings: ['(tele)?phone(number)?'] },
  { name: 'email', headings: ['email(address)?'] },
  { name: 'website', headings: ['web(site)?'] },
  { name: 'postalAddress', headings: ['(postal)?address'] },
  { name: 'paymentInstructions', headings: ['paymentinstructions|howtopay'] },
  { name: 'paymentUrl', headings: ['payment(url|page|link)'] },
  { name: 'bpayBillerCode', headings: ['(bpay)?billercode|bpay'], read: readIdentifier },
  { name: 'noticeTitle', headings: ['(notice)?title'] },
  { name: 'reviewWording', headings: [`review${WORDING}`] },
  { name: 'paymentPlanWording', headings: [`paymentplan${WORDING}`] },
  { name: 'courtWording', headings: [`court${WORDING}`] },
  { name: 'nominationWording', headings: [`nomination${WORDING}`] },
  { name: 'nonPaymentWording', headings: [`nonpayment${WORDING}`] },
];
