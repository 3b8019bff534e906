import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { EvidenceHardware } from '../evidence/EvidenceHardware';
import { mediaPermissions } from './mediaPermissions';
import { microphone } from './microphone';
import { openDarkroom } from './openDarkroom';
import { playAudio } from './playAudio';

async function sha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const openEvidenceHardware = async (): Promise<EvidenceHardware> => ({
  darkroom: openDarkroom(),
  microphone,
  permissions: mediaPermissions,
  playAudio,
  sha256,
});
