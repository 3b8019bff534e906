import type { FeatureScreens } from '@/app/routes';
import { CameraScreen } from './camera/CameraScreen';
import { EvidenceScreen } from './EvidenceScreen';

export const evidenceScreens: FeatureScreens = { Evidence: EvidenceScreen, Camera: CameraScreen };
