import { REFERENCE_LISTS } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListProgress } from '@/services/sync/createReferenceDownload';
import { Fact } from '../common/Fact';

export function DownloadBars({ lists }: { lists: ListProgress | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      {REFERENCE_LISTS.map((list) => {
        const label = t(`signIn.download.lists.${list}`);
        const { done = 0, total = 1 } = lists?.[list] ?? {};
        const percent = total === 0 ? 100 : Math.floor((100 * done) / total);
        const counts = { done: done.toLocaleString(), total: total.toLocaleString() };
        return (
          <View key={list} className="gap-1.5">
            <Fact
              label={label}
              value={lists ? t('signIn.download.count', counts) : t('signIn.download.waiting')}
            />
            <View
              role="progressbar"
              aria-label={label}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="h-2 overflow-hidden rounded-full bg-plum-soft"
            >
              <View className="h-2 rounded-full bg-plum" style={{ width: `${percent}%` }} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
