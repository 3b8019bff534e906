import { MINUTE_MS } from '@field-notices/domain';
import { useIsFocused } from '@react-navigation/native';
import { useLocalQuery } from '@/context/useLocalQuery';
import type { TodaysNotices } from '@/services/notices/noticeList';

export function useTodaysNotices(): TodaysNotices | undefined {
  return useLocalQuery(
    ['notices', 'outbox'],
    ['todaysNotices'],
    ({ noticeList }) => noticeList.today(),
    // Midnight writes nothing, so the list is also read by the clock.
    { enabled: useIsFocused(), refetchInterval: MINUTE_MS },
  ).data;
}
