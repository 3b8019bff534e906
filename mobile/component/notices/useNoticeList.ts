import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import { useUser } from '@/context/useUser';
import type { Topic } from '@/services/database/changes';
import type { ListCursor, ListedNotice, NoticeFilter } from '@/services/notices/noticeList';
import { useRemoteNotices } from './useRemoteNotices';

const TOPICS: Topic[] = ['notices', 'outbox'];

interface NoticeListState {
  rows: ListedNotice[] | undefined;
  counts: Record<'pending' | 'failed', number> | undefined;
  seesEveryone: boolean;
  remote: ReturnType<typeof useRemoteNotices>;
  loadMore(): void;
}

export function useNoticeList(filter: NoticeFilter): NoticeListState {
  const { noticeList } = useServices();
  const enabled = useIsFocused();
  const seesEveryone = useUser().role === 'supervisor';
  // A ranger's whole history is already on the phone, and so is whatever is unsent.
  const onServer = seesEveryone && (filter.syncState ?? 'synced') === 'synced';
  const remote = useRemoteNotices(filter, onServer);

  const local = useInfiniteQuery({
    queryKey: ['noticeList', filter],
    queryFn: ({ pageParam }) => noticeList.page(filter, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    meta: { topics: TOPICS },
    enabled,
  });
  const counts = useLocalQuery(TOPICS, ['unsentCounts'], noticeList.unsentCounts, { enabled });

  return {
    rows: local.data?.pages.flatMap(({ rows }) => rows),
    counts: counts.data,
    seesEveryone,
    remote,
    loadMore() {
      if (local.hasNextPage && !local.isFetchingNextPage) void local.fetchNextPage();
      // The server's pages keep pace, so that copies from an earlier search leave no gap.
      remote.loadMore();
    },
  };
}
