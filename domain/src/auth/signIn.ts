import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MIN = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
});

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  email: z.string(),
});

export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
