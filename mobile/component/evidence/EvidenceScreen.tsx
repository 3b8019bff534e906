import { EVIDENCE_LIMITS } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { PageSkeleton } from '@/component/skeleton/PageSkeleton';
import { AudioSection } from './audio/AudioSection';
import { CameraNeeded } from './CameraNeeded';
import { countHeld } from './countHeld';
import { PhotoSection } from './gallery/PhotoSection';
import { UnsavedBanner } from './UnsavedBanner';
import { useEvidenceOverview } from './useEvidenceOverview';
import { useLeaveWhenGone } from './useLeaveWhenGone';
import { usePermission } from './usePermission';
import { useStorageLow } from './useStorageLow';

export function EvidenceScreen({ navigation, route }: ScreenProps<'Evidence'>): ReactElement {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const overview = useEvidenceOverview(noticeId).data;
  const { permission } = usePermission('camera');
  const storageLow = useStorageLow();
  useLeaveWhenGone(overview === null);

  if (!overview) {
    return (
      <Screen header={<Header title={t('evidence.title')} />}>
        <PageSkeleton />
      </Screen>
    );
  }

  const { issued } = overview;
  const photos = countHeld(overview, 'photo');
  const photoIsNext = issued || photos === 0;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="camera-outline"
        label={t('evidence.takePhoto')}
        variant={photoIsNext ? 'primary' : 'secondary'}
        disabled={photos >= EVIDENCE_LIMITS.photo}
        onPress={() => navigation.navigate('Camera', { noticeId })}
      />
      <Button
        className="grow"
        label={t(issued ? 'common.done' : 'evidence.review')}
        variant={photoIsNext ? 'secondary' : 'primary'}
        onPress={() =>
          issued
            ? navigation.goBack()
            : navigation.navigate('Review', { draftId: noticeId }, { pop: true })
        }
      />
    </View>
  );

  return (
    <Screen
      header={
        issued ? (
          <Header title={t('evidence.addTitle')} />
        ) : (
          <Header title={t('evidence.title')} step={2} />
        )
      }
      footer={footer}
    >
      {permission === 'denied' && <CameraNeeded />}
      {storageLow && <Banner tone="bad" message={t('evidence.problems.storageFull')} />}
      <UnsavedBanner noticeId={noticeId} unsaved={overview.unsaved} />
      {issued && <Banner tone="info" message={t('evidence.afterIssue')} />}
      <PhotoSection
        overview={overview}
        onShot={(label) => navigation.navigate('Camera', { noticeId, label })}
      />
      <AudioSection noticeId={noticeId} overview={overview} />
    </Screen>
  );
}
