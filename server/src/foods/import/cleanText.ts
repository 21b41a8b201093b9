import { MAX_NAME_LENGTH } from '@sorrel/domain';
import { decodeHTMLStrict } from 'entities';
import { capitalize, identity, upperFirst } from 'es-toolkit';

/** USDA's survey codes, "not further specified" and "not specified", and its program note. */
const PUBLISHER_NOTE_PATTERN =
  /,? NS as to [^,]*(, frozen,? or canned)?|(,| or)? \(?NFS\b\)?| \(Includes foods for USDA.*?\)/g;
const UPPER_CASE_WORD_PATTERN = /\p{Lu}[\p{Lu}'’]{3,}/gu;

function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text);
}

/** Removes HTML entities, control characters, repeated spaces and publishers' notes, and truncates. */
export function cleanText(
  text: string,
  convertCase: (text: string) => string = identity,
): string {
  const plainText = decodeHTMLStrict(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(PUBLISHER_NOTE_PATTERN, '')
    .trim();
  // Truncation can split a surrogate pair, which PostgreSQL would reject.
  return convertCase(plainText)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .replace(/^[ ,]+|[ ,]+$/g, '');
}

/** "OAT FLAKES" becomes "Oat flakes". In a mixed-case name, abbreviations such as UHT stay. */
export function cleanFoodName(text: string): string {
  return cleanText(text, name =>
    isUpperCase(name)
      ? capitalize(name)
      : upperFirst(name.replace(UPPER_CASE_WORD_PATTERN, capitalize)),
  );
}

export function cleanBrand(text: string): string {
  return cleanText(text, brand =>
    isUpperCase(brand) ? brand.replace(/[\p{L}'’]+/gu, capitalize) : brand,
  );
}
