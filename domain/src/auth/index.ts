export * from './parseCodeInput.ts';
export * from './signIn.ts';
