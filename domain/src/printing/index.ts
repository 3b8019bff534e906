export { paymentOf, type Payment, type Standing } from './noticeContent';
export { PAPERS, type Paper } from './paper';
export type { Printout, Setting } from './printout';
export { renderNotice } from './renderNotice';
export { renderTestPage } from './renderTestPage';
