import { formatMoney, subjectSummary } from '@field-notices/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/useAppNavigation';
import type { ListedNotice } from '@/services/notices/noticeList';
import { formatWhen } from '@/utils/formatWhen';
import { CATEGORY_ICONS } from '../common/categoryIcons';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';
import { NoticeChips } from './NoticeChips';

const SPREAD = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1';

export const NoticeRow = memo(function NoticeRow({ notice, ...state }: ListedNotice): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      className="gap-2 rounded-2xl border border-line bg-page p-3"
    >
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-plum-soft">
          <Icon name={CATEGORY_ICONS[notice.category]} tone="plum" />
        </View>
        <View className="flex-1">
          <Txt variant="strong" numberOfLines={2}>
            {subjectSummary(notice)}
          </Txt>
          <Txt variant="small" numberOfLines={1}>
            {notice.offenceCode} · {notice.offence.description}
          </Txt>
        </View>
      </View>
      <View className={SPREAD}>
        <View className="shrink">
          <Txt variant="label" tone="ink">
            {notice.noticeNumber} · {formatMoney(notice.penaltyCents)}
          </Txt>
          <Txt variant="small">{formatWhen(notice.issuedAt)}</Txt>
        </View>
        <NoticeChips {...state} />
      </View>
    </Tappable>
  );
});
