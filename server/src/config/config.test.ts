import { expect, it } from 'vitest';
import { configSchema, parseEnvironment } from './config.ts';

const validEnvironment = {
  DATABASE_URL: 'postgres://localhost/sorrel',
  PUBLIC_URL: 'https://sorrel.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@sorrel.example',
  INFERENCE_URL: 'http://localhost:8080/v1',
  INFERENCE_MODEL: 'local',
};

it('lists every invalid variable in one error', () => {
  const environment = {
    ...validEnvironment,
    SMTP_URL: undefined,
    INFERENCE_URL: 'http://localhost:8080',
    PORT: 'eighty',
  };

  expect(() => parseEnvironment(configSchema, environment)).toThrow(
    /SMTP_URL: is required\n.*INFERENCE_URL: .*\/v1.*\n.*PORT: /,
  );
});

it('treats an empty variable as unset', () => {
  expect(
    parseEnvironment(configSchema, { ...validEnvironment, PORT: '' }).PORT,
  ).toBe(3000);
});

it('listens on loopback by default', () => {
  expect(parseEnvironment(configSchema, validEnvironment).HOST).toBe(
    '127.0.0.1',
  );
});
