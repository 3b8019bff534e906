import type { Category } from '@field-notices/domain';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  vehicle: 'car',
  person: 'account',
  animal: 'paw',
};
