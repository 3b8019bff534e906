import type { Category } from '@field-notices/domain';
import { useAppNavigation } from '@/app/useAppNavigation';
import { useDraftAction } from './useDraftAction';

/** Returns the function that starts a draft of a category and opens its Details. */
export function useStartDraft(): (category: Category) => void {
  const navigation = useAppNavigation();
  const { run } = useDraftAction();
  return (category) =>
    run(async ({ startDraft }) => {
      const { id } = await startDraft.blank(category);
      navigation.navigate('Details', { draftId: id });
    });
}
