import { createHash } from 'node:crypto';

/** For values that are looked up but must not be stored as text. */
export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
