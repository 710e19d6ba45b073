export const IN_CATALOGUE = '6901234567892';

/** What the stand-in for an outside barcode source knows. */
export const KNOWN_ELSEWHERE = {
  6971234500014: { name: '山雾小麦 Hill Mist Wheat', brewery: '云岭酿造' },
  96385074: { name: 'Little Harbour Lager', brewery: 'Little Harbour' },
};
