import type { TFunction } from 'i18next';
import { getErrorCode } from '../services/apiClient';

/** The text to show for a failed request. `textsByCode` adds the error codes of one feature. */
export function getErrorText(
  error: unknown,
  t: TFunction,
  textsByCode: Record<string, string> = {},
): string {
  const texts: Record<string, string> = {
    offline: t('common.errors.offline'),
    too_many_requests: t('common.errors.tooManyRequests'),
    ...textsByCode,
  };
  return texts[getErrorCode(error) ?? ''] ?? t('common.errors.unexpected');
}
