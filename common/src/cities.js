import { fold } from './fold.js';

/** Each city's downtown, in WGS-84. `pinyin` is given where the English name is something else. */
export const CITIES = [
  { zh: '上海', en: 'Shanghai', lat: 31.2323, lng: 121.4692 },
  { zh: '北京', en: 'Beijing', lat: 39.9075, lng: 116.3913 },
  { zh: '成都', en: 'Chengdu', lat: 30.6598, lng: 104.0633 },
  { zh: '深圳', en: 'Shenzhen', lat: 22.5458, lng: 114.0528 },
  { zh: '广州', en: 'Guangzhou', lat: 23.1318, lng: 113.2591 },
  { zh: '杭州', en: 'Hangzhou', lat: 30.259, lng: 120.16 },
  { zh: '南京', en: 'Nanjing', lat: 32.0438, lng: 118.7789 },
  { zh: '武汉', en: 'Wuhan', lat: 30.584, lng: 114.292 },
  { zh: '重庆', en: 'Chongqing', lat: 29.56, lng: 106.573 },
  { zh: '西安', en: "Xi'an", lat: 34.261, lng: 108.9423 },
  { zh: '天津', en: 'Tianjin', lat: 39.124, lng: 117.195 },
  { zh: '苏州', en: 'Suzhou', lat: 31.311, lng: 120.62 },
  { zh: '长沙', en: 'Changsha', lat: 28.198, lng: 112.971 },
  { zh: '青岛', en: 'Qingdao', lat: 36.066, lng: 120.378 },
  { zh: '厦门', en: 'Xiamen', lat: 24.482, lng: 118.085 },
  { zh: '昆明', en: 'Kunming', lat: 25.043, lng: 102.708 },
  { zh: '香港', en: 'Hong Kong', lat: 22.2819, lng: 114.1589, pinyin: 'xianggang' },
  { zh: '澳门', en: 'Macau', lat: 22.1935, lng: 113.54, pinyin: 'aomen' },
  { zh: '台北', en: 'Taipei', lat: 25.046, lng: 121.53, pinyin: 'taibei' },
  { zh: '保定', en: 'Baoding', lat: 38.873, lng: 115.459 },
  { zh: '包头', en: 'Baotou', lat: 40.656, lng: 109.834 },
  { zh: '北海', en: 'Beihai', lat: 21.483, lng: 109.116 },
  { zh: '长春', en: 'Changchun', lat: 43.885, lng: 125.318 },
  { zh: '常州', en: 'Changzhou', lat: 31.781, lng: 119.958 },
  { zh: '大理', en: 'Dali', lat: 25.695, lng: 100.162 },
  { zh: '大连', en: 'Dalian', lat: 38.918, lng: 121.63 },
  { zh: '东莞', en: 'Dongguan', lat: 23.023, lng: 113.747 },
  { zh: '佛山', en: 'Foshan', lat: 23.024, lng: 113.116 },
  { zh: '福州', en: 'Fuzhou', lat: 26.078, lng: 119.292 },
  { zh: '桂林', en: 'Guilin', lat: 25.277, lng: 110.29 },
  { zh: '贵阳', en: 'Guiyang', lat: 26.582, lng: 106.707 },
  { zh: '海口', en: 'Haikou', lat: 20.035, lng: 110.33 },
  { zh: '哈尔滨', en: 'Harbin', lat: 45.76, lng: 126.63, pinyin: 'haerbin' },
  { zh: '合肥', en: 'Hefei', lat: 31.863, lng: 117.278 },
  { zh: '呼和浩特', en: 'Hohhot', lat: 40.817, lng: 111.665, pinyin: 'huhehaote' },
  { zh: '惠州', en: 'Huizhou', lat: 23.114, lng: 114.412 },
  { zh: '嘉兴', en: 'Jiaxing', lat: 30.76, lng: 120.75 },
  { zh: '济南', en: 'Jinan', lat: 36.661, lng: 117.016 },
  { zh: '金华', en: 'Jinhua', lat: 29.082, lng: 119.643 },
  { zh: '高雄', en: 'Kaohsiung', lat: 22.6273, lng: 120.3014, pinyin: 'gaoxiong' },
  { zh: '兰州', en: 'Lanzhou', lat: 36.061, lng: 103.832 },
  { zh: '拉萨', en: 'Lhasa', lat: 29.654, lng: 91.12, pinyin: 'lasa' },
  { zh: '丽江', en: 'Lijiang', lat: 26.875, lng: 100.233 },
  { zh: '柳州', en: 'Liuzhou', lat: 24.32, lng: 109.41 },
  { zh: '洛阳', en: 'Luoyang', lat: 34.67, lng: 112.44 },
  { zh: '绵阳', en: 'Mianyang', lat: 31.465, lng: 104.748 },
  { zh: '南昌', en: 'Nanchang', lat: 28.68, lng: 115.895 },
  { zh: '南宁', en: 'Nanning', lat: 22.819, lng: 108.34 },
  { zh: '南通', en: 'Nantong', lat: 32.01, lng: 120.865 },
  { zh: '宁波', en: 'Ningbo', lat: 29.874, lng: 121.548 },
  { zh: '秦皇岛', en: 'Qinhuangdao', lat: 39.935, lng: 119.594 },
  { zh: '泉州', en: 'Quanzhou', lat: 24.91, lng: 118.586 },
  { zh: '三亚', en: 'Sanya', lat: 18.254, lng: 109.508 },
  { zh: '汕头', en: 'Shantou', lat: 23.357, lng: 116.678 },
  { zh: '绍兴', en: 'Shaoxing', lat: 30.002, lng: 120.578 },
  { zh: '沈阳', en: 'Shenyang', lat: 41.803, lng: 123.426 },
  { zh: '石家庄', en: 'Shijiazhuang', lat: 38.042, lng: 114.508 },
  { zh: '台中', en: 'Taichung', lat: 24.1477, lng: 120.6736, pinyin: 'taizhong' },
  { zh: '台南', en: 'Tainan', lat: 22.993, lng: 120.204 },
  { zh: '太原', en: 'Taiyuan', lat: 37.87, lng: 112.55 },
  { zh: '唐山', en: 'Tangshan', lat: 39.629, lng: 118.174 },
  { zh: '乌鲁木齐', en: 'Ürümqi', lat: 43.81, lng: 87.605, pinyin: 'wulumuqi' },
  { zh: '威海', en: 'Weihai', lat: 37.51, lng: 122.115 },
  { zh: '温州', en: 'Wenzhou', lat: 28.005, lng: 120.675 },
  { zh: '无锡', en: 'Wuxi', lat: 31.577, lng: 120.295 },
  { zh: '西宁', en: 'Xining', lat: 36.62, lng: 101.776 },
  { zh: '徐州', en: 'Xuzhou', lat: 34.265, lng: 117.182 },
  { zh: '扬州', en: 'Yangzhou', lat: 32.396, lng: 119.428 },
  { zh: '烟台', en: 'Yantai', lat: 37.536, lng: 121.388 },
  { zh: '宜昌', en: 'Yichang', lat: 30.694, lng: 111.281 },
  { zh: '银川', en: 'Yinchuan', lat: 38.475, lng: 106.255 },
  { zh: '郑州', en: 'Zhengzhou', lat: 34.755, lng: 113.66 },
  { zh: '中山', en: 'Zhongshan', lat: 22.52, lng: 113.387 },
  { zh: '珠海', en: 'Zhuhai', lat: 22.273, lng: 113.571 },
];

// The traditional characters in the place names that Hopward knows.
const TRADITIONAL =
  '臺灣門園蘭蓮東義雲連龍區島環鑼貢圍觀黃將軍嶼氹車萬華內橋莊壢鳳營興蘆樹鹽鎮廣慶蘇廈寧陽長漢爾濱鄭濟烏魯齊薩錫溫煙亞國聖順';
const SIMPLIFIED =
  '台湾门园兰莲东义云连龙区岛环锣贡围观黄将军屿凼车万华内桥庄坜凤营兴芦树盐镇广庆苏厦宁阳长汉尔滨郑济乌鲁齐萨锡温烟亚国圣顺';

/** A place name as it is compared: folded, in simplified characters, without spaces or punctuation. */
export const placeKey = (name) =>
  [...fold(name).replace(/[\s.,·()/-]/g, '')]
    .map((letter) => SIMPLIFIED[TRADITIONAL.indexOf(letter)] ?? letter)
    .join('');

const KEYS = new Map(CITIES.map((city) => [city, [city.zh, city.en, city.pinyin].filter(Boolean).map(placeKey)]));
const BY_KEY = new Map(CITIES.flatMap((city) => KEYS.get(city).map((key) => [key, city])));

/** The cities whose Chinese, English or pinyin name holds what was typed; those that start with it first. */
export function searchCities(typed) {
  const wanted = placeKey(typed).replace(/市$/, '');
  const where = (test) => CITIES.filter((city) => KEYS.get(city).some(test));
  return [...new Set([...where((key) => key.startsWith(wanted)), ...where((key) => key.includes(wanted))])];
}

/** The bundled city that a venue's city text names: "Shanghai", "上海市" and "四川省成都市锦江区" all do. */
export const findCity = (text) => BY_KEY.get(placeKey(text).replace(/^.+(省|自治区)|市.*$|city$/g, ''));
