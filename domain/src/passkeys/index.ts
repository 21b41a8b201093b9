export * from './passkey.ts';
export * from './webAuthn.ts';
