/** Whole fen as a price: ¥38, ¥1,280.50. */
export const writeYuan = (fen) => `¥${(fen / 100).toFixed(fen % 100 ? 2 : 0).replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
