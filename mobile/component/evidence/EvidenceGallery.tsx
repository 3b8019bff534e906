import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/component/common/Txt';
import { ClipList } from './audio/ClipList';
import { PhotoGrid } from './gallery/PhotoGrid';
import { UnsavedBanner } from './UnsavedBanner';
import { useEvidenceOverview } from './useEvidenceOverview';

/** A draft's or a notice's photos and clips, to look at and listen to. */
export function EvidenceGallery({ noticeId }: { noticeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const overview = useEvidenceOverview(noticeId).data;
  if (!overview) return null;
  const { photos, clips, unsaved } = overview;
  if (photos.length + clips.length + unsaved.length === 0) {
    return <Txt tone="muted">{t('evidence.none')}</Txt>;
  }
  return (
    <View className="gap-3">
      <UnsavedBanner noticeId={noticeId} unsaved={unsaved} />
      <PhotoGrid overview={overview} />
      <ClipList overview={overview} />
    </View>
  );
}
