import type { Particular } from '../subjects';
import { figure, frame, inset, row, rule, stack, text, type Block, type Part } from './blocks';
import type { NoticeContent } from './noticeContent';
import type { Paper } from './paper';
import { paymentPanel, withdrawnPanel } from './paymentPanel';
import { TYPE_SCALES, type TypeScale } from './typeScale';

/** The margin column that holds the headings on A4. */
const SIDE_HEAD_WIDTH = 104;
/** The narrowest column worth splitting a list into. */
const COLUMN_WIDTH = 185;
/** What a reader checks against their own vehicle or animal. */
const IDENTIFIERS = ['Registration', 'Tag', 'Microchip'];

/** A list that runs down one column and then the next, where there is room for two. */
const list =
  (gap: number, items: Block[], scale: TypeScale): Block =>
  (width) => {
    if (items.length < 4 || width < 2 * COLUMN_WIDTH) return stack(gap, ...items)(width);
    const half = Math.ceil(items.length / 2);
    const [first, second] = [stack(gap, ...items.slice(0, half)), stack(gap, ...items.slice(half))];
    return row(scale.space * 1.5, [first], [second])(width);
  };

function fact({ label, value }: Particular, scale: TypeScale): Block {
  const { small, body } = scale;
  const weight = IDENTIFIERS.includes(label) ? 'bold' : 'regular';
  return row(
    4,
    [text(label, { ...small, leading: body.leading }), scale.labelWidth],
    [text(value, { ...body, weight })],
  );
}

function heading(content: NoticeContent, scale: TypeScale, sheet: boolean): Block {
  const { small, body, lead, space } = scale;
  const marks = content.marks.map((mark) =>
    frame(2, inset(2, space / 2, text(mark, { ...lead, align: 'center' }))),
  );
  const masthead = stack(
    2,
    text(content.councilName, lead),
    text(content.title, { ...scale.title, tag: 'h1' }),
  );
  const number = stack(0, text('Notice number', small), figure(content.number, lead.size));
  const date = stack(0, text('Date of issue', small), figure(content.issueDate, lead.size));
  const { name, address } = content.addressee;
  const addressee = stack(0, text('To', small), text(name, lead), address && text(address, body));

  return stack(
    space,
    marks.length > 0 && stack(space / 2, ...marks),
    stack(space / 2, masthead, rule(4)),
    sheet
      ? row(space, [addressee], [number, 120], [date, 144])
      : stack(space / 2, row(space / 2, [number], [date]), addressee),
  );
}

/** Ruled sections under a heading, with the payment box first so that it is seen first. */
export function noticeLayout(content: NoticeContent, paper: Paper): Block {
  const scale = TYPE_SCALES[paper];
  const { small, body, lead, space } = scale;
  const { demand, offence, subject } = content;
  const sheet = paper === 'a4';

  const section = (title: string, ...parts: Part[]): Block => {
    const head = text(title, { ...lead, tag: 'h2' });
    const matter = stack(space / 2, ...parts);
    return stack(
      space / 2,
      rule(1),
      sheet ? row(space, [head, SIDE_HEAD_WIDTH], [matter]) : stack(space / 4, head, matter),
    );
  };
  const facts = (all: Particular[]): Block[] => all.map((each) => fact(each, scale));
  const right = ({ label, value }: Particular): Block =>
    stack(0, text(label, { ...small, weight: 'bold', tag: 'h3' }), text(value, small));
  const payable = 'payment' in demand;

  return stack(
    space,
    heading(content, scale, sheet),
    payable ? paymentPanel(demand.payment, scale) : withdrawnPanel(demand.withdrawnOn, scale),
    section(
      'Offence',
      text(offence.description, { ...body, weight: 'bold' }),
      stack(1, ...facts([...offence.facts, { label: 'Officer', value: content.officerNumber }])),
    ),
    subject.facts.length > 0 && section(subject.heading, list(1, facts(subject.facts), scale)),
    payable && section('How to pay', text(demand.payment.instructions, body)),
    payable && section('Your options', list(space / 2, demand.rights.map(right), scale)),
    content.contacts.length > 0 && section('Contact us', stack(1, ...facts(content.contacts))),
    rule(4),
  );
}
