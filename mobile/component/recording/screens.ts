import type { FeatureScreens } from '@/app/routes';

export const recordingScreens: FeatureScreens = {};
