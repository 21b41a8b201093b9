import { z } from 'zod';
import type { HealthConnectErrorCode } from '../types/healthConnect.type';

const codedErrorSchema = z.object({ code: z.string() });

export function hasErrorCode(
  error: unknown,
  ...expectedCodes: HealthConnectErrorCode[]
): boolean {
  const code = codedErrorSchema.safeParse(error).data?.code;
  return expectedCodes.some(expectedCode => expectedCode === code);
}
