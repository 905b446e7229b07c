/** OpenTodayIntent.swift and OpenTodayActivity.kt in plugins/ open the same URL. */
export const TODAY_URL = 'fallow://today';
