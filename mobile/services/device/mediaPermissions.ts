import { Camera } from 'expo-camera';
import type { MediaPermissions } from '../evidence/EvidenceHardware';

// Both modules ask for the same microphone permission, and only expo-camera can read it in a
// browser without prompting.
const CALLS = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    ask: Camera.requestMicrophonePermissionsAsync,
  },
};

export const mediaPermissions: MediaPermissions = {
  check: async (sensor) => (await CALLS[sensor].check()).status,
  ask: async (sensor) => (await CALLS[sensor].ask()).status,
};
