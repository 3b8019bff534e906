import type { Problem } from '@field-notices/domain';
import { t } from 'i18next';

export const problemText = ({ code }: Problem): string => t(`recording.problems.${code}`);
