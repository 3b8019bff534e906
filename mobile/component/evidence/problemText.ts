import { t } from 'i18next';
import { Refusal } from '@/services/Refusal';
import { failureText } from '@/utils/failureText';

/** What to tell a ranger when evidence could not be added or removed. */
export function problemText(error: unknown, otherwise?: string): string {
  const defaultValue = failureText(error, otherwise);
  return error instanceof Refusal
    ? t(`evidence.problems.${error.code}`, { defaultValue })
    : defaultValue;
}
