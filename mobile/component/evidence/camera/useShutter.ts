import type { ShotLabel } from '@field-notices/domain';
import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/useAppNavigation';
import { showToast } from '@/component/common/showToast';
import { useServices } from '@/context/useServices';
import { problemText } from '../problemText';
import { useEvidenceOverview } from '../useEvidenceOverview';
import { takePicture } from './takePicture';
import { useShotPosition } from './useShotPosition';

interface Shutter {
  camera: RefObject<CameraView | null>;
  busy: boolean;
  problem: string | null;
  fire(label: ShotLabel | null): void;
}

export function useShutter(noticeId: string, onTaken: () => void): Shutter {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { evidence } = useServices();
  const overview = useEvidenceOverview(noticeId).data;
  const positionNow = useShotPosition();
  const camera = useRef<CameraView>(null);
  const inFlight = useRef<Promise<boolean> | null>(null);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // The next label follows from the last shot, so the shutter waits until the screen shows it.
  const [unseenId, setUnseenId] = useState<string | null>(null);
  const shown = [...(overview?.photos ?? []), ...(overview?.unsaved ?? [])];
  if (shown.some(({ id }) => id === unseenId)) setUnseenId(null);

  // Closing the camera would lose a shot that it is still taking, so leaving waits for it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data, preventDefault }) => {
        if (!inFlight.current) return;
        preventDefault();
        void inFlight.current.then((taken) => taken && navigation.dispatch(data.action));
      }),
    [navigation],
  );

  async function take(label: ShotLabel | null): Promise<boolean> {
    try {
      const shoot = (): Promise<string> => takePicture(camera.current);
      const id = await evidence.takePhoto(noticeId, { label, position: positionNow(), shoot });
      if (label === 'service') void returnOnceSaved(id);
      setUnseenId(id);
      onTaken();
      return true;
    } catch (error) {
      setProblem(problemText(error, t('evidence.camera.failed')));
      return false;
    } finally {
      inFlight.current = null;
      setBusy(false);
    }
  }

  /** One photo shows a notice in place. If it can't be saved, the camera stays to say so. */
  async function returnOnceSaved(id: string): Promise<void> {
    await evidence.idle();
    const after = await evidence.overview(noticeId);
    if (!after?.photos.some((photo) => photo.id === id) || !navigation.isFocused()) return;
    showToast(t('evidence.camera.serviceSaved'));
    navigation.goBack();
  }

  return {
    camera,
    busy: busy || unseenId !== null,
    problem,
    fire(label) {
      if (inFlight.current) return;
      setBusy(true);
      setProblem(null);
      inFlight.current = take(label);
    },
  };
}
