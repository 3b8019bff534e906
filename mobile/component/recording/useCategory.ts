import type { Category } from '@field-notices/domain';
import { useState } from 'react';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useDraftAction } from './useDraftAction';
import { useOpenAboveTabs } from './useOpenAboveTabs';

interface CategoryChoice {
  /** The last one used, until the ranger picks another. Undefined while that is being read. */
  category: Category | undefined;
  choose: (category: Category) => void;
  start: (category: Category) => void;
}

export function useCategory(): CategoryChoice {
  const open = useOpenAboveTabs();
  const { run } = useDraftAction();
  const [chosen, choose] = useState<Category>();
  const last = useLocalQuery([], ['lastCategory'], ({ startDraft }) => startDraft.lastCategory());
  return {
    category: chosen ?? last.data,
    choose,
    start: (category) =>
      run(async ({ startDraft }) =>
        open('Details', { draftId: (await startDraft.blank(category)).id }),
      ),
  };
}
