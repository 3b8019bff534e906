import type { Notice } from '../notice/snapshot';
import { noticeContent, type Standing } from './noticeContent';
import { noticeLayout } from './noticeLayout';
import { printout, type Printout, type Setting } from './printout';

/** The notice as it is previewed, printed and shared. The same arguments give the same bytes. */
export const renderNotice = (notice: Notice, options: Setting & Standing): Printout =>
  printout(
    notice.noticeNumber,
    noticeLayout(noticeContent(notice, options), options.paper),
    options,
  );
