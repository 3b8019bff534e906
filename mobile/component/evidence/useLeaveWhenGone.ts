import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/app/useAppNavigation';

/** A screen that is restored after its draft was discarded goes Home. */
export function useLeaveWhenGone(gone: boolean): void {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (gone && focused) navigation.popTo('Tabs');
  }, [gone, focused, navigation]);
}
