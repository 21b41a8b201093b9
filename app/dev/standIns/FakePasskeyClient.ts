export class FakePasskeyClient {}
