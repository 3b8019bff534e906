import { figure, frame, inset, stack, text } from './blocks';
import { printout, type Printout, type Setting } from './printout';
import { qrCode } from './qrCode';
import { TYPE_SCALES } from './typeScale';

const TITLE = 'Test print';

/** Tries a printer's width, finest type and QR code without using a notice. */
export function renderTestPage(setting: Setting): Printout {
  const { small, body, title, space, qrSide, figure: size } = TYPE_SCALES[setting.paper];
  const page = stack(
    space * 1.5,
    text(TITLE, { ...title, tag: 'h1' }),
    text(
      'This is not a notice. The paper size is right if all four sides of this box print.',
      body,
    ),
    figure('0 O 1 I l 5 S 8 B', size),
    text(
      'This is the smallest type on a notice. The code below should scan as “Test print”.',
      small,
    ),
    qrCode(TITLE, qrSide).block,
  );
  return printout(TITLE, frame(2, inset(space * 1.5, space, page)), setting);
}
