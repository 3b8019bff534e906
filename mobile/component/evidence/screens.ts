import type { FeatureScreens } from '@/app/routes';

export const evidenceScreens: FeatureScreens = {};
