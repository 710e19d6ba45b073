import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** A date-fns context: `format(date, 'HH:mm', { in: china })`. */
export const china = tz('Asia/Shanghai');

/** The calendar day in China Standard Time, as `yyyy-MM-dd`. */
export const chinaDay = (date) => format(date, 'yyyy-MM-dd', { in: china });
