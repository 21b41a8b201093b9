import type { Setting } from './SettingsStore';

/** A device setting: an e-mail sign-in has not yet been followed by the passkey offer. */
export const IS_PASSKEY_OFFER_PENDING: Setting<boolean> = {
  key: 'isPasskeyOfferPending',
  defaultValue: false,
};

/** A user setting, which outlasts signing out. */
export const HAS_DECLINED_PASSKEY_OFFER: Setting<boolean> = {
  key: 'hasDeclinedPasskeyOffer',
  defaultValue: false,
};
