import type { SyncState } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListedNotice } from '@/services/notices/noticeList';
import type { IconName } from '../common/Icon';
import { StatusChip } from '../common/StatusChip';
import type { Tone } from '../common/tones';

const SYNC_LOOKS: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'quiet', icon: 'cellphone' },
  pending: { tone: 'wait', icon: 'clock-outline' },
  synced: { tone: 'good', icon: 'cloud-check-outline' },
  failed: { tone: 'bad', icon: 'cloud-alert-outline' },
};

export function NoticeChips({ status, syncState }: Omit<ListedNotice, 'notice'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <StatusChip
        tone={status === 'withdrawn' ? 'bad' : 'quiet'}
        icon={status === 'withdrawn' ? 'cancel' : undefined}
        label={t(`notices.status.${status}`)}
      />
      <StatusChip {...SYNC_LOOKS[syncState]} label={t(`notices.syncState.${syncState}`)} />
    </View>
  );
}
