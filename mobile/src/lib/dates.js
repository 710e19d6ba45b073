import { onChinaClocks } from '@hopward/common/chinaTime';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { zhCN } from 'date-fns/locale/zh-CN';
import { i18n } from '../i18n';

const locale = () => (i18n.language === 'zh' ? zhCN : undefined);

const write = (date, pattern) => format(onChinaClocks(date), pattern, { locale: locale() });

export const writeDay = (date) => write(date, i18n.t('kit.dayPattern'));

export const writeMoment = (date) => write(date, i18n.t('kit.momentPattern'));

export const writeAge = (date, now) =>
  now - new Date(date) < 60_000
    ? i18n.t('kit.justNow')
    : formatDistanceStrict(date, now, { addSuffix: true, locale: locale() });
