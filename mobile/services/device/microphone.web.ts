import type { MediaType } from '@field-notices/domain';
import type { Microphone } from '../evidence/EvidenceHardware';

const AAC = 'audio/mp4;codecs=mp4a.40.2';

/** expo-audio's web recorder does not say what it recorded, and browsers differ. */
export const microphone: Microphone = {
  async record(maxSeconds, onEnded) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    const recorder = new MediaRecorder(stream, {
      mimeType: MediaRecorder.isTypeSupported(AAC) ? AAC : 'audio/webm',
      audioBitsPerSecond: 64_000,
    });
    const clip = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.onstop = onEnded;
    recorder.start();
    const startedMs = performance.now();
    const limit = setTimeout(onEnded, maxSeconds * 1000);

    return {
      seconds: () => (performance.now() - startedMs) / 1000,
      async stop() {
        clearTimeout(limit);
        recorder.onstop = null;
        recorder.stop();
        const file = await clip;
        for (const track of stream.getTracks()) track.stop();
        return {
          uri: URL.createObjectURL(file),
          mediaType: file.type.replace(/;.*/, '') as MediaType,
        };
      },
    };
  },
};
