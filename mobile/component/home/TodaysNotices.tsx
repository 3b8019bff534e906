import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/useAppNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';
import { NoticeRow } from '../notices/NoticeRow';
import { RowsSkeleton } from '../skeleton/RowsSkeleton';
import { useTodaysNotices } from './useTodaysNotices';

export function TodaysNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useTodaysNotices();
  return (
    <Section title={t('home.today')}>
      {!today && <RowsSkeleton rows={2} />}
      {today?.count === 0 && <EmptyState title={t('home.none')} />}
      {today?.rows.map((row) => (
        <NoticeRow key={row.notice.id} {...row} />
      ))}
      {today && today.count > today.rows.length && (
        <Button
          variant="link"
          label={t('home.seeAll', { count: today.count })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Notices', params: {} })}
        />
      )}
    </Section>
  );
}
