import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/component/common/showToast';
import { useServices } from '@/context/useServices';
import { problemText } from '../problemText';
import { usePermission } from '../usePermission';

const TICK_MS = 250;

interface RecorderState {
  /** False when the microphone is denied. */
  available: boolean;
  recording: boolean;
  seconds: number;
  problem: string | null;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function useRecorder(noticeId: string): RecorderState {
  const { t } = useTranslation();
  const { recorder } = useServices().evidence;
  const { permission, ask } = usePermission('microphone');
  const [recording, setRecording] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (!recording) return;
    const tick = setInterval(() => setSeconds(Math.floor(recorder.seconds() ?? 0)), TICK_MS);
    return () => clearInterval(tick);
  }, [recording, recorder]);

  // Leaving the screen keeps the clip so far. Nobody is recorded with no sign of it on screen.
  useFocusEffect(useCallback(() => () => void recorder.stop(), [recorder]));

  async function start(): Promise<void> {
    if (permission !== 'granted' && (await ask()) !== 'granted') {
      return showToast(t('evidence.recorder.denied'), 'wait');
    }
    setProblem(null);
    setSeconds(0);
    setRecording(true);
    await recorder
      .record(noticeId)
      .catch((error) => setProblem(problemText(error, t('evidence.recorder.failed'))));
    setRecording(false);
  }

  const available = permission !== undefined && permission !== 'denied';
  return { available, recording, seconds, problem, start, stop: recorder.stop };
}
