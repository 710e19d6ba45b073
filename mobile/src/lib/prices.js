import { writeYuan } from '@hopward/common/money';
import { i18n } from '../i18n';

export function writePrice(fen, points) {
  if (points) return i18n.t('kit.points', { count: points });
  return fen ? writeYuan(fen) : i18n.t('shop.free');
}

/** What products, each with its `qty`, come to. */
export const writeTotal = (lines) =>
  writePrice(
    ...['priceFen', 'pointsCost'].map((price) => lines.reduce((sum, line) => sum + line.qty * line[price], 0)),
  );
