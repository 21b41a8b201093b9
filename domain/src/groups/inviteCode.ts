import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;
/** Omits characters that are easily confused: 0/O, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '3479ACDEFHJKMNPQRTWXY';

const HALF_LENGTH = INVITE_CODE_LENGTH / 2;
const HALF_PATTERN = `[${INVITE_CODE_ALPHABET}]{${HALF_LENGTH}}`;
const FORMATTED_CODE_PATTERN = new RegExp(
  `\\b${HALF_PATTERN} ${HALF_PATTERN}\\b`,
  'g',
);

/** Accepts any case, spaces and hyphens. */
export const inviteCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `must be ${INVITE_CODE_LENGTH} letters or digits`,
  );

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, HALF_LENGTH)} ${inviteCode.slice(HALF_LENGTH)}`;
}

/** Returns the last formatted code in `text`, such as a pasted invitation. */
export function findInviteCode(text: string): string | undefined {
  return text.match(FORMATTED_CODE_PATTERN)?.at(-1);
}
