import { totalOf, writeYuan } from '@hopward/common/money';
import { i18n } from '../i18n';

export function writePrice(fen, points) {
  if (points) return i18n.t('kit.points', { count: points });
  return fen ? writeYuan(fen) : i18n.t('shop.free');
}

export const writeTotal = (lines) => writePrice(totalOf(lines, 'priceFen'), totalOf(lines, 'pointsCost'));
