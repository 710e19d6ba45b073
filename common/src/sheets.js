export const SHEET_LIMITS = { bytes: 50 * 2 ** 20, unpackedBytes: 150 * 2 ** 20, rows: 200_000 };

export const SHEET_ENCODINGS = ['utf-8', 'gb18030'];
