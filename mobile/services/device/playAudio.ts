import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { EvidenceHardware } from '../evidence/EvidenceHardware';

export const playAudio: EvidenceHardware['playAudio'] = async (uri, onEnded) => {
  // An iPhone on silent would otherwise play nothing.
  await setAudioModeAsync({ playsInSilentMode: true });
  const player = createAudioPlayer({ uri });
  const watch = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) onEnded();
  });
  player.play();
  return () => {
    watch.remove();
    player.pause();
    player.remove();
    player.release();
  };
};
