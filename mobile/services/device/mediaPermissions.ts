import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import type { MediaPermissions } from '../evidence/EvidenceHardware';

// Both modules mean the same microphone permission. In a browser, expo-audio prompts when it only
// checks, and expo-camera leaves the microphone on after it asks.
const CALLS = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    ask: requestRecordingPermissionsAsync,
  },
};

export const mediaPermissions: MediaPermissions = {
  check: async (sensor) => (await CALLS[sensor].check()).status,
  ask: async (sensor) => (await CALLS[sensor].ask()).status,
};
