import { UTCDate } from '@date-fns/utc';

// China has one zone and no summer time, so a fixed offset is exact and needs nothing from a phone's Intl.
export const CHINA_OFFSET_MINUTES = 480;

/** For date-fns to format: a date whose fields read as China's clocks do at that instant. */
export const onChinaClocks = (date) => new UTCDate(+new Date(date) + CHINA_OFFSET_MINUTES * 60_000);

/** `yyyy-MM-ddTHH:mm` on China's clocks. */
export const chinaLocal = (date) => onChinaClocks(date).toISOString().slice(0, 16);

/** The ISO instant of such a reading. */
export const fromChinaLocal = (local) => `${local}:00+08:00`;

/** The calendar day in China, as `yyyy-MM-dd`. */
export const chinaDay = (date) => chinaLocal(date).slice(0, 10);
