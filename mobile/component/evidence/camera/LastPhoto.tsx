import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { colours } from '@/component/common/colours';
import { Tappable } from '@/component/common/Tappable';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';
import { useEvidenceLinks } from '../useEvidenceLinks';
import { PhotoViewer } from '../viewer/PhotoViewer';

/** The latest saved photo, to check without leaving the camera. Originals are never shown. */
export function LastPhoto({ overview }: { overview: EvidenceOverview }): ReactElement | null {
  const { t } = useTranslation();
  const { photos, unsaved, issued } = overview;
  const latest = useMemo(() => photos.slice(-1), [photos]);
  const { uris } = useEvidenceLinks(latest, 'thumbnail');
  const [viewing, setViewing] = useState<string>();
  const close = useCallback(() => setViewing(undefined), []);
  const id = latest[0]?.id;
  const saving = unsaved.some(({ failure }) => !failure);
  const uri = id && !saving ? uris[id] : undefined;
  if (!id && !saving) return null;

  return (
    <>
      <Tappable
        aria-label={t(saving ? 'evidence.saving' : 'evidence.camera.lastPhoto')}
        disabled={!uri}
        onPress={() => setViewing(id)}
        className="h-14 w-14 items-center justify-center overflow-hidden rounded-xl border-2 border-page bg-charcoal"
      >
        {uri ? <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
        {saving && <ActivityIndicator aria-hidden color={colours.page} />}
      </Tappable>
      {viewing && (
        <PhotoViewer photos={latest} startId={viewing} removable={!issued} onClose={close} />
      )}
    </>
  );
}
