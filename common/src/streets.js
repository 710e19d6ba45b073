/** The zooms that street tiles are cut at. A map draws closer zooms from the last. */
export const TILE_ZOOMS = { min: 7, max: 14 };

/** The one layer of a tile. Its features carry `kind`, and may carry `name` and `nameEn`. */
export const TILE_LAYER = 'streets';
