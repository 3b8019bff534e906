import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/useAppNavigation';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';
import { useUnprinted } from './useUnprinted';

/** Stays on Home until each of the ranger's notices is printed or marked to be posted. */
export function UnprintedReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unprinted = useUnprinted();
  if (!unprinted?.count) return null;
  return (
    <Banner
      tone="wait"
      icon="printer-alert"
      title={t('printing.reminder.title', { count: unprinted.count })}
    >
      {unprinted.latest.map(({ id, noticeNumber, summary }) => (
        <Tappable
          key={id}
          onPress={() => navigation.navigate('Print', { noticeId: id })}
          className="flex-row items-center gap-2 rounded-2xl bg-page px-4 py-2"
        >
          <View className="flex-1">
            <Txt variant="strong">{t('printing.reminder.open', { number: noticeNumber })}</Txt>
            <Txt variant="small" numberOfLines={1}>
              {summary}
            </Txt>
          </View>
          <Icon name="chevron-right" />
        </Tappable>
      ))}
    </Banner>
  );
}
