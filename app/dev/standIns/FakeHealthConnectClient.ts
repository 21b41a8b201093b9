export class FakeHealthConnectClient {}
