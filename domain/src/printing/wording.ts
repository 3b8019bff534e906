import type { Council } from '../organisation';
import { cleanText } from '../text';

/** Printed where a council gives no wording. It names no law, fee or time limit. */
const NEUTRAL_WORDING = {
  noticeTitle: 'Infringement Notice',
  paymentInstructions: 'Contact the council to pay by the due date. Quote the payment reference.',
  reviewWording:
    'If you believe that this notice should not have been issued, write to the council before the due date and ask for a review.',
  paymentPlanWording:
    'If you cannot pay by the due date, ask the council about more time or a payment plan.',
  courtWording:
    'You may choose to have the matter heard in court. Ask the council how before the due date.',
  nominationWording:
    'If someone else was in charge of the vehicle, ask the council how to nominate them before the due date.',
  nonPaymentWording:
    'If you neither pay nor contact the council by the due date, further action may be taken and costs may be added.',
} satisfies Partial<Council>;

export const wordingOf = (council: Council, part: keyof typeof NEUTRAL_WORDING): string =>
  cleanText(council[part]) || NEUTRAL_WORDING[part];
