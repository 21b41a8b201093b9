export class Clock {
  getNow(): Date {
    return new Date();
  }
}
