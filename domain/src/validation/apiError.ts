import { z } from 'zod';

export const apiErrorSchema = z.object({
  statusCode: z.int(),
  /** Stable identifier that the app maps to a text, such as `invalid_code`. */
  code: z.string(),
  message: z.string(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;
