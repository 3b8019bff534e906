import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/useServices';
import type { NoticeFilter } from '@/services/notices/noticeList';

const TYPING_PAUSE_MS = 300;

interface RemoteNotices {
  loading: boolean;
  unreachable: boolean;
  loadMore(): void;
  reload(): void;
}

/** Brings the server's matches onto the phone, where the list then finds them. */
export function useRemoteNotices({ search, status }: NoticeFilter, wanted: boolean): RemoteNotices {
  const { remoteNotices } = useServices();
  const typed = search?.trim() || undefined;
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const query = useInfiniteQuery({
    queryKey: ['remoteNotices', settled, status],
    queryFn: ({ pageParam: before }) => remoteNotices.loadPage({ search: settled, status, before }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page?.hasMore ? page.cursor : null),
    enabled: wanted,
    meta: { topics: ['session'] },
  });
  return {
    loading: wanted && (query.isFetching || typed !== settled),
    unreachable: wanted && query.data?.pages.at(-1) === null,
    loadMore: () => {
      if (wanted && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    reload: () => void query.refetch(),
  };
}
