import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const configSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  /** The data controller's legal name and postal address, for the privacy page. */
  OPERATOR: z.string().optional(),
  INFERENCE_URL: z.url({ protocol: /^https?$/ }).endsWith('/v1'),
  INFERENCE_MODEL: z.string(),
  INFERENCE_API_KEY: z.string().optional(),
  /** Requests that one instance sends to the inference server at a time. */
  INFERENCE_CONCURRENCY: z.coerce.number().int().min(1).default(4),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  /** Per route and instance, for one user or, on a public route, one client address. */
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  LOG_LEVEL: z.enum(['info', 'warn', 'silent']).default('info'),
  ANDROID_PACKAGE: z.string().default('eu.sorrel.app'),
  /** Comma-separated SHA-256 fingerprints of the signing certificates. Enables passkeys. */
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .transform(list =>
      list.split(',').map(fingerprint => fingerprint.trim().toUpperCase()),
    )
    .pipe(
      z.array(
        z
          .string()
          .regex(
            /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
            'must be 32 hexadecimal bytes separated by colons',
          ),
      ),
    )
    .optional(),
  /** Path of a Google service account's JSON key. Enables purchases. */
  PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;
export const CONFIG = Symbol('Config');

/** Throws one error that lists every invalid variable. An empty variable is unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
