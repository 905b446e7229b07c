const UTC_OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

/** A `Clock` that moves only when it is set. */
export class FakeClock {
  constructor(timestamp, timeZone) {
    this.setTime(timestamp);
    this.setTimeZone(timeZone);
  }

  /** `timestamp` is an ISO 8601 string with a UTC offset. */
  setTime(timestamp) {
    this.epochMs = Date.parse(timestamp);
  }

  /** `timeZone` is an IANA name. */
  setTimeZone(timeZone) {
    this.timeZone = timeZone;
    this.offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  }

  advanceMinutes(minutes) {
    this.epochMs += minutes * 60_000;
  }

  getEpochMs() {
    return this.epochMs;
  }

  getUtcOffsetMinutes(epochMs) {
    const match = UTC_OFFSET_PATTERN.exec(this.offsetFormat.format(epochMs));
    // Intl formats an offset of zero as a bare `GMT`.
    if (!match) return 0;
    const [, sign, hours, minutes] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
}
