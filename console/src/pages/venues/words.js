export const TYPES = { bar: 'Bar', restaurant_bar: 'Restaurant-bar', shop: 'Beer shop' };

export const DATUM_TITLES = {
  gcj02: 'GCJ-02 (Amap, Tencent, Apple Maps)',
  bd09: 'BD-09 (Baidu)',
  wgs84: 'WGS-84 (GPS, OpenStreetMap, our export)',
};
