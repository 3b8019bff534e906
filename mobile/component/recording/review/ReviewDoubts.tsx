import { MINUTE_MS } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import type { DraftReview } from '@/services/recording/reviewDraft';
import { EarlierNotices } from '../EarlierNotices';
import { problemText } from '../problemText';
import { Doubt } from './Doubt';

interface Props {
  review: DraftReview;
  staleData: boolean;
  onEdit: (field: string) => void;
}

/** What stops Issue, in red, and then what only deserves a second look, in yellow. */
export function ReviewDoubts({ review, staleData, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { errors, warnings, clock, draft } = review;
  const minutes = Math.round(Math.abs(clock.skewMs ?? 0) / MINUTE_MS);
  return (
    <>
      {errors.map((each) => (
        <Doubt
          key={each.code}
          tone="bad"
          message={problemText(each)}
          onPress={() => onEdit(each.field)}
        />
      ))}
      {clock.state === 'wrong' && <Banner tone="bad" message={t('recording.review.clockWrong')} />}
      <EarlierNotices fields={draft.fields} />
      {warnings.map((each) => (
        <Doubt
          key={each.code}
          tone="wait"
          message={problemText(each)}
          onPress={() => onEdit(each.field)}
        />
      ))}
      {clock.state === 'doubtful' && (
        <Doubt
          tone="wait"
          message={t('recording.review.clockDoubtful', { minutes })}
          onPress={() => onEdit('occurredAt')}
        />
      )}
      {staleData && <Banner tone="wait" message={t('recording.review.staleData')} />}
    </>
  );
}
