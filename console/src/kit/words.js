import { onChinaClocks } from '@hopward/common/chinaTime';

/** `yyyy-MM-ddTHH:mm` in China Standard Time, as a datetime-local input holds it. */
export const chinaLocal = (instant) => onChinaClocks(instant).toISOString().slice(0, 16);

export const writeMoment = (instant) => chinaLocal(instant).replace('T', ' ');
