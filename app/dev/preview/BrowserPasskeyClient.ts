export class BrowserPasskeyClient {}
