import { figure, frame, inset, row, rule, stack, text, type Block, type Column } from './blocks';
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
  const bpay = payment.bpay && {
    biller: labelled('BPAY biller code', payment.bpay.billerCode, scale.lead.size),
    reference: labelled('BPAY Ref', payment.bpay.reference, scale.lead.size),
  };

  const code = qrCode(payment.code, scale.qrSide);
  const caption = payment.opensPaymentPage ? 'Scan to pay' : 'Scan reference';
  const scan = stack(space * 0.75, code.block, text(caption, { ...small, align: 'center' }));

  const billerWidth = Math.ceil(small.size * 8.3);

  const across = (): Block => {
    const fine: Column[] = bpay
      ? [[stack(space * 1.5, bpay.biller, bpay.reference), billerWidth]]
      : [];
    const terms = stack(space, due, reference);
    return inset(space, space, row(space, [amount, 184], [terms], ...fine, [scan, code.side]));
  };

  const down = (width: number): Block => {
    const figures = stack(space / 2, amount, due, reference);
    const main =
      width - code.side - 3 * space >= FIGURES_WIDTH
        ? row(space, [figures], [scan, code.side])
        : stack(space * 1.5, figures, scan);
    const fine = bpay && row(space, [bpay.biller, billerWidth], [bpay.reference]);
    return stack(
      0,
      inset(space, space, main),
      fine && rule(1),
      fine && inset(space / 2, space, fine),
    );
  };

  return frame(2, (width) => (width > 4 * FIGURES_WIDTH ? across() : down(width))(width));
}

/** Takes the payment panel's place, so that nobody pays a withdrawn notice. */
export function withdrawnPanel(withdrawnOn: string, { space, amount, body }: TypeScale): Block {
  const words = stack(
    space / 2,
    figure('WITHDRAWN', amount, { align: 'center' }),
    text(`This notice was withdrawn on ${withdrawnOn}. Do not pay it.`, {
      ...body,
      align: 'center',
    }),
  );
  return frame(4, inset(space, space, words));
}
