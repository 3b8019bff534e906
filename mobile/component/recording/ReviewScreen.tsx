import { formatLongDate, formatMoney } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { Txt } from '@/component/common/Txt';
import { LoadingStep } from './parts/LoadingStep';
import { ReviewDoubts } from './review/ReviewDoubts';
import { ReviewPart } from './review/ReviewPart';
import { reviewParts } from './review/reviewParts';
import { useReview } from './review/useReview';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { review, staleData, issuing, failure, issue, edit } = useReview(route.params.draftId);
  if (!review && !failure) return <LoadingStep />;
  const proposal = review?.proposal;

  return (
    <Screen
      header={<Header step={3} title={t('recording.review.title')} />}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure} />}
          {proposal && (
            <View className="flex-row flex-wrap justify-between gap-x-4 px-1">
              <View accessible>
                <Txt variant="small">{t('recording.review.penalty')}</Txt>
                <Txt variant="title">{formatMoney(proposal.penaltyCents)}</Txt>
              </View>
              <View accessible className="items-end">
                <Txt variant="small">{t('recording.review.due')}</Txt>
                <Txt variant="title">{formatLongDate(proposal.dueDate)}</Txt>
              </View>
            </View>
          )}
          <Button
            label={t('recording.review.issue')}
            busy={issuing || review?.photosSaving}
            onPress={issue}
          />
        </>
      }
    >
      {review && (
        <View className="gap-2">
          <ReviewDoubts review={review} staleData={staleData} onEdit={edit} />
          {reviewParts(review).map((lines, at) => (
            <ReviewPart key={at} lines={lines} onEdit={edit} />
          ))}
          <Txt variant="small" className="text-center">
            {t('recording.review.locks')}
          </Txt>
        </View>
      )}
    </Screen>
  );
}
