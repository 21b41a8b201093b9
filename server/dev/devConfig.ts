import {
  type Config,
  configSchema,
  parseEnvironment,
} from '../src/config/config.ts';

/** Fills in every required setting except `DATABASE_URL` and `SMTP_URL`. */
export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, {
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    MAIL_FROM: 'Sorrel <hello@sorrel.test>',
    INFERENCE_URL: 'http://localhost:8080/v1',
    INFERENCE_MODEL: 'local',
    // Enables passkeys for the preview. A phone needs its debug certificate's real fingerprint.
    ANDROID_CERTIFICATE_SHA256: Array(32).fill('00').join(':'),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
