import { figure, frame, inset, row, rule, stack, text, type Block } from './blocks';
import type { Payment } from './noticeContent';
import { qrCode } from './qrCode';
import type { TypeScale } from './typeScale';

/** The narrowest column in which the due date and reference still stand out. */
const FIGURES_WIDTH = 130;

/** The box that holds all a payer needs: how much, by when, and what to quote or scan. */
export function paymentPanel(payment: Payment, scale: TypeScale): Block {
  const { small, space } = scale;
  const labelled = (label: string, value: string, size: number): Block =>
    stack(0, text(label, small), figure(value, size));
  const amount = labelled('Penalty', payment.amount, scale.amount);
  const due = labelled('Pay by', payment.dueDate, scale.figure);
  const reference = labelled('Payment reference', payment.reference, scale.figure);

  const figures: Block = (width) =>
    (width > 3 * FIGURES_WIDTH
      ? stack(space, amount, row(space, [due], [reference]))
      : stack(space / 2, amount, due, reference))(width);

  const code = qrCode(payment.code, scale.qrSide);
  const caption = payment.opensPaymentPage ? 'Scan to pay' : 'Scan for the reference';
  const scan = stack(
    space,
    code.block,
    text(caption, { ...small, weight: 'bold', align: 'center' }),
  );

  const main: Block = (width) =>
    (width - code.side - space >= FIGURES_WIDTH
      ? row(space, [figures], [scan, code.side])
      : stack(space * 1.5, figures, scan))(width);

  const bpay =
    payment.bpay &&
    row(
      space,
      [labelled('BPAY biller code', payment.bpay.billerCode, scale.lead.size)],
      [labelled('BPAY Ref', payment.bpay.reference, scale.lead.size)],
    );

  return frame(
    2,
    stack(0, inset(space, space, main), bpay && stack(0, rule(1), inset(space / 2, space, bpay))),
  );
}

/** Takes the payment panel's place, so that nobody pays a withdrawn notice. */
export const withdrawnPanel = (withdrawnOn: string, scale: TypeScale): Block =>
  frame(
    4,
    inset(
      scale.space,
      scale.space,
      stack(
        scale.space / 2,
        figure('WITHDRAWN', scale.amount, { align: 'center' }),
        text(`This notice was withdrawn on ${withdrawnOn}. Do not pay it.`, {
          ...scale.body,
          align: 'center',
        }),
      ),
    ),
  );
