import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/app/useAppNavigation';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useOpenAboveTabs } from './useOpenAboveTabs';

/** Leaves a step whose draft is gone: for Print if it was issued, and otherwise for Home. */
export function useMovedOn(draftId: string, gone: boolean): void {
  const navigation = useAppNavigation();
  const open = useOpenAboveTabs();
  const leaving = useIsFocused() && gone;
  const { data: issued } = useLocalQuery(
    [],
    ['wasIssued', draftId],
    async ({ notices }) => (await notices.get(draftId)) !== null,
    { enabled: leaving },
  );
  useEffect(() => {
    if (!leaving || issued === undefined) return;
    if (issued) open('Print', { noticeId: draftId });
    else navigation.popTo('Tabs');
  }, [draftId, issued, leaving, navigation, open]);
}
