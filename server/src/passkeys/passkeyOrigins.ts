export const PASSKEY_WEB_ORIGINS = Symbol('passkeyWebOrigins');
