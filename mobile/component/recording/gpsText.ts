import type { Position } from '@field-notices/domain';
import { t } from 'i18next';

/** How good a fix is. Blank if there is none. */
export function gpsText({ latitude, accuracyMetres }: Omit<Position, 'longitude'>): string {
  if (latitude === null) return '';
  if (accuracyMetres === null) return t('recording.place.fixed');
  return t('recording.place.accuracy', { metres: Math.ceil(accuracyMetres) });
}
