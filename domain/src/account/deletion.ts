export const DELETION_KEYWORD = 'DELETE';

/** Ignores case and the space that a keyboard adds after a suggestion. */
export function isDeletionKeyword(text: string): boolean {
  return text.trim().toUpperCase() === DELETION_KEYWORD;
}
