import type { FeatureScreens } from '@/app/routes';

export const printingScreens: FeatureScreens = {};
