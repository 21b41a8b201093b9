export type Unsubscribe = () => void;
export type Subscribe = (listener: () => void) => Unsubscribe;

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type SqlValue = string | number | null;

/** Synchronous, so that no other statement can interleave with a transaction. */
export type SqlDatabase = {
  execute: <Row>(sql: string, values?: SqlValue[]) => Row[];
};

export type Connectivity = {
  isOnline: () => boolean;
  subscribe: Subscribe;
};

export type Clock = {
  getNowMs: () => number;
  /** The device's time zone. Dates follow the profile's instead. */
  getTimeZone: () => string;
  /** Notifies at the start of every minute and when the app resumes. */
  subscribe: Subscribe;
};

export type Haptics = {
  playLightImpact: () => void;
};

export type Links = {
  openUrl: (url: string) => Promise<void>;
  /** Opens Android's settings page for this app. */
  openAppSettings: () => Promise<void>;
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
};
