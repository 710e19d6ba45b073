/** Whole fen as a price: ¥38, ¥1,280.50. */
export const writeYuan = (fen) => `¥${(fen / 100).toFixed(fen % 100 ? 2 : 0).replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;

/** What lines, each with its `qty`, come to in `priceFen` or in `pointsCost`. */
export const totalOf = (lines, price) => lines.reduce((total, line) => total + line.qty * (line[price] ?? 0), 0);
