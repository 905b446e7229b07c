const MINUTES_PER_HOUR = 60;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `5,000`. It avoids `toLocaleString`, whose first call loads locale data during the launch. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 item`, `8 items`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `20 min`, `3 h`, `2 h 05`. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < MINUTES_PER_HOUR) return `${totalMinutes} min`;
  const hours = formatNumber(Math.floor(totalMinutes / MINUTES_PER_HOUR));
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** `A`, `A and B`, `A, B and C`. */
export function formatNames(records: readonly { name: string }[]): string {
  const names = records.map(({ name }) => name);
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** `Quiet | Fri 12 Mar`. Empty parts are skipped. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' | ');
}
