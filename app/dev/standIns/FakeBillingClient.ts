export class FakeBillingClient {}
