import { t } from 'i18next';
import { Refusal } from '@/services/Refusal';

/** What to tell a ranger about an error that any screen can meet. */
export function failureText(error: unknown, otherwise?: string): string {
  const defaultValue = otherwise ?? t('common.failures.unknown');
  return error instanceof Refusal
    ? t(`common.failures.${error.code}`, { defaultValue })
    : defaultValue;
}
