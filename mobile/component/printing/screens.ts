import type { FeatureScreens } from '@/app/routes';
import { PrintScreen } from './PrintScreen';

export const printingScreens: FeatureScreens = { Print: PrintScreen };
