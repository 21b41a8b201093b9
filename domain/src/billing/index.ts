export * from './subscription.ts';
export * from './subscriptionStatus.ts';
