import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/useAppNavigation';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';
import { cappedType } from './cappedType';
import { LastPhoto } from './LastPhoto';

interface Props {
  noticeId: string;
  overview: EvidenceOverview;
  canShoot: boolean;
  onShoot: () => void;
}

export function ShutterRow({ noticeId, overview, canShoot, onShoot }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A ranger who photographs first has details still to fill in.
  const fromDetails = navigation.getState().routes.at(-2)?.name === 'Details';
  const toReview = !overview.issued && !fromDetails;

  return (
    <View className="flex-row items-center gap-2 px-4 pb-4 pt-2">
      <View className="flex-1 items-start">
        <LastPhoto overview={overview} />
      </View>
      <Tappable
        aria-label={t('evidence.camera.shutter')}
        disabled={!canShoot}
        onPress={onShoot}
        className={`h-20 w-20 rounded-full border-4 p-1 ${canShoot ? 'border-page' : 'border-muted'}`}
      >
        <View className={`flex-1 rounded-full ${canShoot ? 'bg-page' : 'bg-muted'}`} />
      </Tappable>
      <View className="flex-1 items-end">
        <Tappable
          onPress={() =>
            toReview ? navigation.popTo('Review', { draftId: noticeId }) : navigation.goBack()
          }
          className="min-h-13 min-w-24 max-w-full items-center justify-center rounded-[26px] bg-highlight px-2"
        >
          <Txt variant="strong" {...cappedType(16)}>
            {t(toReview ? 'evidence.review' : 'common.done')}
          </Txt>
        </Tappable>
      </View>
    </View>
  );
}
