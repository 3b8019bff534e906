import type { FeatureScreens } from '@/app/routes';
import { CategoryScreen } from './CategoryScreen';
import { DetailsScreen } from './DetailsScreen';
import { ReviewScreen } from './ReviewScreen';

export const recordingScreens: FeatureScreens = {
  Category: CategoryScreen,
  Details: DetailsScreen,
  Review: ReviewScreen,
};
