let zoneName = 'UTC';

/** Changes the zone for native code only. `Date` keeps the process's zone, as it does in Hermes. */
export function setDeviceTimeZone(name) {
  zoneName = name;
}

export const timeZone = {
  getUtcOffsetMinutes(epochMs) {
    // The Swedish format is `YYYY-MM-DD HH:mm:ss`.
    const wallClock = new Date(epochMs).toLocaleString('sv-SE', { timeZone: zoneName });
    return Math.round((Date.parse(`${wallClock}Z`) - epochMs) / 60_000);
  },
};
