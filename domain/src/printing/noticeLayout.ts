import type { Particular } from '../subjects';
import { figure, frame, inset, row, rule, stack, text, type Block, type Part } from './blocks';
import type { NoticeContent } from './noticeContent';
import type { Paper } from './paper';
import { paymentPanel, withdrawnPanel } from './paymentPanel';
import { TYPE_SCALES, type TypeScale } from './typeScale';

/** The margin column that holds the headings on A4. */
const SIDE_HEAD_WIDTH = 92;
/** The narrowest column worth splitting a list of facts into. */
const COLUMN_WIDTH = 185;
/** What a reader checks against their own vehicle or animal. */
const IDENTIFIERS = ['Registration', 'Tag', 'Microchip'];

function facts(all: Particular[], { small, body, labelWidth }: TypeScale): Block {
  const rows = all.map(({ label, value }) =>
    row(
      4,
      [text(label, { ...small, leading: body.leading }), labelWidth],
      [text(value, { ...body, weight: IDENTIFIERS.includes(label) ? 'bold' : 'regular' })],
    ),
  );
  return stack(1, ...rows);
}

/** Short facts run down one column and then the next, where there is room for two. */
const factColumns =
  (all: Particular[], scale: TypeScale): Block =>
  (width) => {
    if (all.length < 4 || width < 2 * COLUMN_WIDTH) return facts(all, scale)(width);
    const half = Math.ceil(all.length / 2);
    const [first, second] = [facts(all.slice(0, half), scale), facts(all.slice(half), scale)];
    // The second column is the wider, so that a microchip number stays on one line.
    return row(scale.space, [first, Math.floor(width * 0.43)], [second])(width);
  };

function heading(content: NoticeContent, scale: TypeScale, sheet: boolean): Block {
  const { small, body, lead, space } = scale;
  const marks = content.marks.map((mark) =>
    frame(2, inset(1, space / 2, text(mark, { ...lead, align: 'center' }))),
  );
  const title = text(content.title, { ...scale.title, tag: 'h1' });
  const masthead = stack(2, text(content.councilName, lead), title);
  const number = stack(0, text('Notice number', small), figure(content.number, lead.size));
  const date = stack(0, text('Date of issue', small), figure(content.issueDate, lead.size));
  const { name, address } = content.addressee;
  const addressee = stack(0, text('To', small), text(name, lead), address && text(address, body));

  if (!sheet) {
    const particulars = stack(space / 2, row(space / 2, [number], [date]), addressee);
    return stack(space * 0.75, ...marks, masthead, rule(4), particulars);
  }
  const contacts = text(content.contacts.join('\n'), { ...small, align: 'right' });
  return stack(
    space * 0.75,
    marks.length > 0 && row(space, ...marks.map((mark): [Block] => [mark])),
    row(space, [masthead], [contacts, 240]),
    rule(4),
    row(space, [addressee], [number, 120], [date, 140]),
  );
}

/** Ruled sections under a heading, with the payment box first so that it is seen first. */
export function noticeLayout(content: NoticeContent, paper: Paper): Block {
  const scale = TYPE_SCALES[paper];
  const { small, body, lead, space } = scale;
  const { demand, offence, subject, contacts } = content;
  const sheet = paper === 'a4';
  const strong = { ...small, weight: 'bold' } as const;

  const section = (title: string, leading: number, ...parts: Part[]): Block => {
    const head = text(title.toUpperCase(), { ...strong, tag: 'h2', ...(sheet && { leading }) });
    const matter = stack(space / 2, ...parts);
    return sheet ? row(space, [head, SIDE_HEAD_WIDTH], [matter]) : stack(space / 4, head, matter);
  };
  const ruled = (block: Block): Block => stack(space / 2, rule(1), block);
  const right = ({ label, value }: Particular): Block =>
    stack(0, text(label, { ...strong, tag: 'h3' }), text(value, small));
  const payable = 'payment' in demand;

  return stack(
    space,
    heading(content, scale, sheet),
    payable ? paymentPanel(demand.payment, scale) : withdrawnPanel(demand.withdrawnOn, scale),
    section('Offence', lead.leading, text(offence.description, lead), facts(offence.facts, scale)),
    subject.facts.length > 0 &&
      ruled(section(subject.heading, body.leading, factColumns(subject.facts, scale))),
    payable && ruled(section('How to pay', body.leading, text(demand.payment.instructions, body))),
    payable && ruled(section('Your options', small.leading, ...demand.rights.map(right))),
    !sheet &&
      contacts.length > 0 &&
      ruled(section('Contact us', small.leading, text(contacts.join('\n'), small))),
    // On a roll, this shows that nothing was torn off.
    !sheet && rule(4),
  );
}
