import { forMapsApps } from './datum.js';
import { WALKABLE_M } from './distance.js';

const APP = 'hopward';
const FULL_WIDTH = { ',': '，', '|': '｜', ':': '：', '(': '（', ')': '）' };

/** For a name that sits among a URL's own separators. */
const amongSeparators = (name) => encodeURIComponent(name.replace(/[,|:()]/g, (mark) => FULL_WIDTH[mark]));

/** `probe` is the URL, by platform, that opens only when the app is installed. The browser needs none. */
export const MAPS_APPS = {
  amap: {
    probe: { ios: 'iosamap://path', android: 'amapuri://route/plan/' },
    url: ({ lat, lng, name, datum, walk, platform }) =>
      `${platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/'}?sourceApplication=${APP}` +
      `&dlat=${lat}&dlon=${lng}&dname=${encodeURIComponent(name)}&dev=${datum === 'wgs84' ? 1 : 0}&t=${walk ? 2 : 1}`,
  },
  baidu: {
    probe: { ios: 'baidumap://map/direction', android: 'baidumap://map/direction' },
    url: ({ lat, lng, name, datum, walk, platform }) =>
      `baidumap://map/direction?destination=name:${amongSeparators(name)}%7Clatlng:${lat},${lng}&coord_type=${datum}` +
      `&mode=${walk ? 'walking' : 'transit'}&src=${platform === 'ios' ? 'ios' : 'andr'}.${APP}.${APP}`,
  },
  tencent: {
    probe: { ios: 'qqmap://map/routeplan', android: 'qqmap://map/routeplan' },
    url: ({ lat, lng, name, walk }) =>
      `qqmap://map/routeplan?type=${walk ? 'walk' : 'bus'}&fromcoord=CurrentLocation` +
      `&to=${encodeURIComponent(name)}&tocoord=${lat},${lng}&referer=${APP}`,
  },
  apple: {
    probe: { ios: 'maps://' },
    url: ({ lat, lng, walk }) => `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${walk ? 'w' : 'r'}`,
  },
  google: {
    probe: { ios: 'comgooglemaps://', android: 'google.navigation:q=0,0' },
    url: ({ lat, lng, walk }) =>
      `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${walk ? 'walking' : 'transit'}`,
  },
  browser: {
    url: ({ lat, lng, name, datum, walk }) =>
      datum === 'wgs84'
        ? `https://uri.amap.com/marker?position=${lng},${lat}&name=${encodeURIComponent(name)}&coordinate=wgs84`
        : `https://uri.amap.com/navigation?to=${lng},${lat},${amongSeparators(name)}` +
          `&mode=${walk ? 'walk' : 'bus'}&src=${APP}&callnative=1`,
  },
};

/** The URL that asks a maps app for the way to a venue. `metresFromUser` is undefined without a position. */
export function handoffUrl(app, venue, { platform, metresFromUser }) {
  const { lat, lng, datum } = forMapsApps(venue);
  const walk = metresFromUser !== undefined && metresFromUser <= WALKABLE_M;
  return MAPS_APPS[app].url({ lat: lat.toFixed(6), lng: lng.toFixed(6), name: venue.name, datum, walk, platform });
}
