import type { TFunction } from 'i18next';
import type { PasskeyErrorCode } from '../types/passkeys.type';
import { getErrorText } from './errorText.helper';

/** A failure on the device, as opposed to a refusal by the server. */
export class PasskeyError extends Error {
  constructor(
    readonly code: PasskeyErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

/** `textsByCode` covers the device's error codes and the server's. */
export function getPasskeyErrorText(
  error: unknown,
  t: TFunction,
  textsByCode: Record<string, string> & { failed: string },
): string {
  return error instanceof PasskeyError
    ? (textsByCode[error.code] ?? textsByCode.failed)
    : getErrorText(error, t, textsByCode);
}
