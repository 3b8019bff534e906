import type { Category } from '@field-notices/domain';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useDraftAction } from './useDraftAction';
import { useOpenAboveTabs } from './useOpenAboveTabs';

interface FollowOn {
  category: Category | undefined;
  busy: boolean;
  start: (kind: 'nextVehicle' | 'anotherOffence') => void;
}

export function useFollowOn(noticeId: string): FollowOn {
  const open = useOpenAboveTabs();
  const { run, busy } = useDraftAction();
  const { data } = useLocalQuery([], ['followOn', noticeId], ({ notices }) =>
    notices.get(noticeId),
  );
  return {
    category: data?.notice.category,
    busy,
    start: (kind) =>
      run(async ({ startDraft }) =>
        open('Details', { draftId: (await startDraft[kind](noticeId)).id }),
      ),
  };
}
