import gcoord from 'gcoord';
import { placeKey } from './cities.js';

export const DATUMS = ['wgs84', 'gcj02', 'bd09'];

const SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09 };

const within = ([south, west, north, east], { lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east;

const anyOf = (names) => new RegExp(names.trim().split(/\s+/).join('|'));

// The name decides. The box only tells namesakes apart: Changzhou has a 新北 too, and Dalian a 中山区.
const UNSHIFTED_REGIONS = [
  {
    box: [22.1, 113.8, 22.6, 114.5],
    names:
      anyOf(`香港 港岛 九龙 新界 中西区 湾仔 ^东区 ^南区 ^北区 油尖旺 深水埗 黄大仙 观塘 葵青 荃湾 屯门 元朗 大埔 沙田 西贡
      离岛 中环 上环 西环 西营盘 铜锣湾 北角 尖沙咀 旺角 油麻地 佐敦 将军澳 上水 粉岭 天水围 大屿山 ^东涌 赤柱 坚尼地城
      [红紅]磡 金[钟鐘] 跑[马馬]地 长洲 kennedytown hunghom admiralty happyvalley hongkong ^hk
      xianggang kowloon newterritories ^central ^eastern ^southern ^north(district)?$ ^islands wanchai yautsimmong shamshuipo
      wongtaisin kwuntong kwaitsing tsuenwan tuenmun yuenlong taipo shatin saikung sheungwan saiyingpun causewaybay northpoint
      tsimshatsui mongkok yaumatei tseungkwano sheungshui fanling lantau tungchung stanley`),
  },
  {
    box: [22.05, 113.5, 22.25, 113.65],
    names: anyOf(
      '澳门 凼仔 路环 路凼 花地玛 圣安多尼 大堂区 望德堂 风顺堂 嘉模 圣方济各 macau macao aomen taipa coloane cotai',
    ),
  },
  {
    box: [21.8, 118.1, 26.4, 122.1],
    names:
      anyOf(`台湾 台北 新北 桃园 台中 台南 高雄 基隆 新竹 嘉义 苗栗 彰化 南投 云林 屏东 宜兰 花莲 台东 澎湖 金门 [马馬]祖 信义
      大安 中山区 中正 松山 万华 士林 北投 内湖 南港 文山 大同区 板桥 淡水 新店 新庄 三重 永和 中和 中坜 竹北 西屯 凤山 左营 苓雅
      盐埕 taiwan taipei taibei taoyuan taichung taizhong tainan kaohsiung gaoxiong keelung hsinchu chiayi miaoli changhua
      nantou yunlin pingtung yilan hualien taitung penghu kinmen matsu xinyi daan banqiao tamsui`),
  },
];

// These lie inside the boxes, and have namesakes too: Xiamen has a 新店.
const MAINLAND_NEIGHBOURS = anyOf('广东 深圳 珠海 厦门 泉州 福州 莆田 shenzhen zhuhai xiamen');

/** Whether a `{ city, lat, lng }` is in Hong Kong, Macau or Taiwan, where maps use WGS-84. */
export const isOffMainland = (place) =>
  UNSHIFTED_REGIONS.some(({ box, names }) => within(box, place) && names.test(placeKey(place.city))) &&
  !MAINLAND_NEIGHBOURS.test(placeKey(place.city));

function convert(place, from, to) {
  const given = [place.lng, place.lat];
  const [lng, lat] = from === to || isOffMainland(place) ? given : gcoord.transform(given, SYSTEMS[from], SYSTEMS[to]);
  // A centimetre, which also survives a spreadsheet's 15 digits.
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

/** The position to store, for a `{ city, lat, lng }` that an operator gave in `datum`. */
export const toWgs84 = (place, datum) => convert(place, datum, 'wgs84');

/** The `{ lat, lng, datum }` that maps apps expect for a stored place. */
export const forMapsApps = (place) => ({
  ...convert(place, 'wgs84', 'gcj02'),
  datum: isOffMainland(place) ? 'wgs84' : 'gcj02',
});

// Generous boxes that catch slips of the keyboard. They are not a border.
const SERVED_AREA = [
  [35, 73.4, 42, 78],
  [27, 78, 49.5, 97.5],
  [21.1, 97, 43, 124.2],
  [15.5, 108.5, 21.1, 118],
  [39.7, 110, 53.6, 135.1],
];

const isServed = (lat, lng) => SERVED_AREA.some((box) => within(box, { lat, lng }));

/** Why a position cannot be right, as `[en, zh]`; undefined when it is in China. */
export function positionProblem({ lat, lng }) {
  if (isServed(lat, lng)) return undefined;
  if (lat === 0 && lng === 0) return ['0,0 is outside China: the position is missing', '0,0 不在中国境内：坐标缺失'];
  if (isServed(lng, lat))
    return ['Outside China: latitude and longitude look swapped', '不在中国境内：经纬度可能写反了'];
  if (isServed(Math.abs(lat), Math.abs(lng)))
    return ['Outside China: a sign looks wrong', '不在中国境内：正负号可能有误'];
  return ['The position is outside China', '坐标不在中国境内'];
}
