import {
  formatClockTime,
  joinPresent,
  subjectSummary,
  type DraftFields,
} from '@field-notices/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import { useEarlierNotices } from './useEarlierNotices';
import { formatWhen } from '@/utils/formatWhen';

/** One line about the subject's earlier notices, yellow for a likely duplicate. A tap lists them. */
export function EarlierNotices({ fields }: { fields: DraftFields }): ReactElement | null {
  const { t } = useTranslation();
  const { earlier, duplicate } = useEarlierNotices(fields);
  const [open, setOpen] = useState(false);
  if (earlier.length === 0) return null;
  const ink = duplicate ? 'wait-ink' : 'ink';

  return (
    <View className={`rounded-2xl ${duplicate ? 'bg-wait' : 'bg-field'}`}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 px-4 py-2"
      >
        <Icon name={duplicate ? 'alert' : 'history'} tone={ink} />
        <View aria-live="polite" className="flex-1">
          <Txt variant="strong" tone={ink}>
            {duplicate
              ? t('recording.earlier.duplicate')
              : t('recording.earlier.title', { count: earlier.length })}
          </Txt>
          {duplicate && (
            <Txt variant="small" tone={ink}>
              {t('recording.earlier.duplicateHelp', {
                number: duplicate.noticeNumber,
                time: formatClockTime(duplicate.issuedAt),
              })}
            </Txt>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone={ink} />
      </Tappable>
      {open &&
        earlier.map(({ notice, withdrawn }) => (
          <View key={notice.id} accessible className="mx-4 border-t border-line py-2">
            <Txt variant="label" tone="ink">
              {joinPresent(
                [
                  notice.noticeNumber,
                  formatWhen(notice.occurredAt),
                  withdrawn ? t('recording.earlier.withdrawn') : '',
                ],
                ' · ',
              )}
            </Txt>
            <Txt variant="small" tone="label">
              {joinPresent(
                [notice.offence.description, notice.address, subjectSummary(notice)],
                '\n',
              )}
            </Txt>
          </View>
        ))}
    </View>
  );
}
