import { z } from 'zod';

// The parts of WebAuthn's JSON forms that Sorrel uses. Binary values are base64url.

const binarySchema = z
  .string()
  .max(16_384)
  .regex(/^[\w-]+={0,2}$/);
const credentialTypeSchema = z.literal('public-key');

export const registrationOptionsSchema = z.object({
  challenge: binarySchema,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({
    id: binarySchema,
    name: z.string(),
    displayName: z.string(),
  }),
  pubKeyCredParams: z.array(
    z.object({ type: credentialTypeSchema, alg: z.int() }),
  ),
  excludeCredentials: z.array(
    z.object({ type: credentialTypeSchema, id: binarySchema }),
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.boolean(),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
  timeout: z.int(),
});

export const authenticationOptionsSchema = z.object({
  challenge: binarySchema,
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.int(),
});

const credentialSchema = z.object({
  id: binarySchema,
  rawId: binarySchema,
  type: credentialTypeSchema,
  clientExtensionResults: z.object({}).default({}),
});

export const registrationResponseSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binarySchema,
    attestationObject: binarySchema,
  }),
});

export const authenticationResponseSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binarySchema,
    authenticatorData: binarySchema,
    signature: binarySchema,
  }),
});

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type RegistrationResponse = z.infer<typeof registrationResponseSchema>;
export type AuthenticationOptions = z.infer<typeof authenticationOptionsSchema>;
export type AuthenticationResponse = z.infer<
  typeof authenticationResponseSchema
>;
