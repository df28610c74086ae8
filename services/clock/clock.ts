export interface Clock {
  getNow(): Date;
  /** Returns a zone that `isSupportedTimeZone` accepts. */
  getTimeZone(): string;
}
