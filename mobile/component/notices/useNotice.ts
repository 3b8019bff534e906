import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import { useUser } from '@/context/useUser';
import type { NoticeView } from '@/services/notices/createNotices';

interface OpenNotice {
  /** Undefined while it is being read, and null if the viewer has no such notice. */
  view: NoticeView | null | undefined;
  mayWithdraw: boolean;
  retry: UseMutationResult<void, Error, void>;
}

export function useNotice(noticeId: string): OpenNotice {
  const { notices, sync } = useServices();
  const { role } = useUser();
  const { data: view } = useLocalQuery(['notices', 'outbox'], ['noticeDetail', noticeId], () =>
    notices.get(noticeId),
  );
  return {
    view,
    mayWithdraw: role === 'supervisor' && view?.status === 'issued',
    retry: useMutation({ mutationFn: () => sync.retry(noticeId) }),
  };
}
