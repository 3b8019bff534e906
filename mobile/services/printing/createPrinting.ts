import { renderNotice, type Paper, type Printout } from '@field-notices/domain/printing';
import type { Core } from '../createCore';
import type { Notices, NoticeView } from '../notices/createNotices';
import { Refusal } from '../Refusal';
import type { PrinterChoices, PrinterSetUp } from './createPrinterSetUp';
import type { PrintingHardware, Typeset } from './PrintingHardware';
import { dropQuestion, readQuestion, saveQuestion, type PrintQuestion } from './printQuestion';

/** A notice as the Print screen needs it. */
export interface PrintView extends NoticeView, PrinterChoices {
  /** Null while a withdrawal waits for the server, which may yet refuse it. */
  printout: Printout | null;
  question: PrintQuestion | null;
}

export interface Printing {
  canShare: boolean;
  view(noticeId: string): Promise<PrintView | null>;
  /** Sends a notice to print, and leaves a question for the ranger. It records nothing as printed. */
  print(noticeId: string, options?: { anyPrinter?: boolean }): Promise<void>;
  share(noticeId: string): Promise<void>;
}

export class WithdrawalUnconfirmed extends Error {
  override readonly name = 'WithdrawalUnconfirmed';
}

const typesetOf =
  ({ notice, printedAt, withdrawal }: NoticeView, paper: Paper): Typeset =>
  (stretch) =>
    renderNotice(notice, { paper, stretch, copy: printedAt !== null, withdrawnAt: withdrawal?.at });

export function createPrinting(
  { database, viewer, clock, changes }: Core,
  hardware: PrintingHardware,
  notices: Notices,
  setUp: PrinterSetUp,
): Printing {
  /** The notice whose dialog is open. The system takes one job at a time. */
  let inDialog: string | null = null;

  async function printable(noticeId: string): Promise<NoticeView> {
    const view = await notices.get(noticeId);
    if (!view) throw new Refusal('notFound');
    if (view.withdrawalUnconfirmed) throw new WithdrawalUnconfirmed();
    return view;
  }

  async function send(noticeId: string, anyPrinter: boolean): Promise<void> {
    const user = viewer.user();
    const view = await printable(noticeId);
    // Until the last print is answered for, nobody knows whether this one is a copy.
    if (await readQuestion(database, user, noticeId)) return;
    const { paper, printer } = await setUp.choices();
    const asksService = view.service === null && view.withdrawal === null;
    const ask = (): Promise<void> =>
      database.write([], (sql) =>
        saveQuestion(sql, user, noticeId, { sentAt: clock.now(), asksService }),
      );

    // Asked first, because Android may kill the app while its print dialog is in front.
    await ask();
    let sent = false;
    try {
      sent = (await hardware.print(typesetOf(view, paper), anyPrinter ? null : printer)) === 'sent';
    } finally {
      await (sent ? ask() : database.write([], (sql) => dropQuestion(sql, user, noticeId)));
    }
  }

  return {
    canShare: hardware.sharePdf !== null,

    async view(noticeId) {
      const view = await notices.get(noticeId);
      if (!view) return null;
      const choices = await setUp.choices();
      return {
        ...view,
        ...choices,
        printout: view.withdrawalUnconfirmed ? null : typesetOf(view, choices.paper)(1),
        question:
          inDialog === noticeId ? null : await readQuestion(database, viewer.user(), noticeId),
      };
    },

    async print(noticeId, { anyPrinter = false } = {}) {
      if (inDialog) return;
      inDialog = noticeId;
      try {
        await send(noticeId, anyPrinter);
      } finally {
        inDialog = null;
        changes.announce(['preferences']);
      }
    },

    async share(noticeId) {
      const { paper } = await setUp.choices();
      await hardware.sharePdf?.(typesetOf(await printable(noticeId), paper));
    },
  };
}
