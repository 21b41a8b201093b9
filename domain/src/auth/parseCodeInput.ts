import { EMAIL_CODE_LENGTH } from './signIn.ts';

/**
 * Returns the code after its field changed from `previousCode` to `text`. A pasted code
 * replaces the field's digits, and a digit typed after a complete code starts a new one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  const isReplacement = addedDigits !== '' && digits.length > EMAIL_CODE_LENGTH;
  return (isReplacement ? addedDigits : digits).slice(0, EMAIL_CODE_LENGTH);
}
