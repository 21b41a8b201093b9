export class BrowserPhotoPicker {}
