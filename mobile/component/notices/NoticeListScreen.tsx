import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '@/app/routes';
import type { ListedNotice, NoticeFilter } from '@/services/notices/noticeList';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { COLUMN } from '../common/Screen';
import { RowsSkeleton } from '../skeleton/RowsSkeleton';
import { NoticeListHeader } from './NoticeListHeader';
import { NoticeRow } from './NoticeRow';
import { useNoticeList } from './useNoticeList';

const renderRow = ({ item }: { item: ListedNotice }): ReactElement => (
  <View className="pb-3">
    <NoticeRow {...item} />
  </View>
);

export function NoticeListScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'Notices'>): ReactElement {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ListedNotice>>(null);
  const [filter, setFilter] = useState<NoticeFilter>(route.params ?? {});
  const { rows, counts, seesEveryone, remote, loadMore } = useNoticeList(filter);

  useEffect(() => route.params && setFilter(route.params), [route.params]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const nothing = Object.values(filter).some(Boolean) ? (
    <EmptyState icon="magnify" title={t('notices.noMatches')} message={t('notices.noMatchesHelp')}>
      <Button variant="link" label={t('notices.showAll')} onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState title={t('notices.none')} message={t('notices.noneHelp')} />
  );

  return (
    <View className="flex-1 bg-page">
      <NoticeListHeader {...{ filter, counts, seesEveryone }} onChange={setFilter} />
      <View className={`flex-1 ${COLUMN}`} style={{ paddingLeft: left, paddingRight: right }}>
        <FlashList
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ notice }) => notice.id}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ padding: 16 }}
          ListEmptyComponent={!rows || remote.loading ? <RowsSkeleton /> : nothing}
          ListFooterComponent={
            remote.unreachable ? (
              <Banner
                tone="quiet"
                message={t('notices.localOnly')}
                action={{ label: t('common.retry'), onPress: remote.reload, busy: remote.loading }}
              />
            ) : null
          }
        />
      </View>
    </View>
  );
}
