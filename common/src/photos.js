export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The longest side, in pixels, of each size that the server keeps. */
export const PHOTO_SIDES = { large: 1600, small: 400 };
