import type { AuditEvent } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatOfficer } from '@/utils/formatOfficer';
import { formatWhen } from '@/utils/formatWhen';
import { Txt } from '../common/Txt';

export function NoticeHistory({ events }: { events: AuditEvent[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list">
      {events.map(({ id, action, at, officer }, index) => (
        <View key={id} accessible role="listitem" className="flex-row gap-3">
          <View className="items-center pt-1.5">
            <View className="h-3 w-3 rounded-full bg-plum" />
            {index < events.length - 1 && <View className="mt-1.5 w-0.5 flex-1 bg-line" />}
          </View>
          <View className="flex-1 pb-3">
            <Txt>{t(`notices.events.${action}`)}</Txt>
            <Txt variant="small">
              {formatWhen(at)}
              {action !== 'synced' && ` · ${formatOfficer(officer)}`}
            </Txt>
          </View>
        </View>
      ))}
    </View>
  );
}
