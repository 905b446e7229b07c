export interface Clock {
  getEpochMs(): number;
  /** The offset of the device's current time zone at `epochMs`; positive east of Greenwich. */
  getUtcOffsetMinutes(epochMs: number): number;
}
