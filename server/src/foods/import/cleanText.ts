import { MAX_NAME_LENGTH } from '@sorrel/domain';
import { decodeHTMLStrict } from 'entities';
import { capitalize, upperFirst } from 'es-toolkit';

/** USDA's survey codes, "not further specified" and "not specified", and its program note. */
const PUBLISHER_NOTE_PATTERN =
  /,? NS as to [^,]*(, frozen,? or canned)?|(,| or)? \(?NFS\b\)?| \(Includes foods for USDA.*?\)/g;
const CAPITALIZED_WORD_PATTERN = /\p{Lu}[\p{Lu}'’]{3,}/gu;

function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text);
}

/** Removes HTML entities, control characters, repeated spaces and publishers' notes. */
export function cleanText(text: string): string {
  return decodeHTMLStrict(text)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(PUBLISHER_NOTE_PATTERN, '')
    .replace(/^[ ,]+|[ ,]+$/g, '')
    .normalize();
}

/** Also replaces capitals: "OAT FLAKES" becomes "Oat flakes". Abbreviations such as UHT stay. */
export function cleanFoodName(text: string): string {
  const name = cleanText(text);
  return isUpperCase(name)
    ? capitalize(name)
    : upperFirst(name.replace(CAPITALIZED_WORD_PATTERN, capitalize));
}

export function cleanBrand(text: string): string {
  const brand = cleanText(text);
  return isUpperCase(brand) ? brand.replace(/[\p{L}'’]+/gu, capitalize) : brand;
}
