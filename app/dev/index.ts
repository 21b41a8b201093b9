import '../src/native/polyfills';
import { createNativeDependencies } from '../src/native/createNativeDependencies';
import { registerApp } from '../src/registerApp';
import { FakeBillingClient } from './standIns/FakeBillingClient';

// Google Play sells only to builds that it distributes.
registerApp({
  ...createNativeDependencies(),
  billing: new FakeBillingClient(),
});
