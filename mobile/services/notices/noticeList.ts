import type { Core } from '../createCore';

export type NoticeList = object;

export function createNoticeList(_core: Core): NoticeList {
  return {};
}
