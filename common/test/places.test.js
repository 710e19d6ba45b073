import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITIES, findCity, searchCities } from '../src/cities.js';
import { isOffMainland, positionProblem } from '../src/datum.js';

test('the city list has every provincial capital, and lies in China', () => {
  const capitals =
    '北京 天津 上海 重庆 石家庄 太原 呼和浩特 沈阳 长春 哈尔滨 南京 杭州 合肥 福州 南昌 济南 郑州 武汉 长沙 广州 南宁 海口 成都 贵阳 昆明 拉萨 西安 兰州 西宁 银川 乌鲁木齐 香港 澳门 台北';
  assert.deepEqual(
    capitals.split(' ').filter((name) => !findCity(name)),
    [],
  );
  assert.ok(CITIES.length >= 60);
  assert.deepEqual(CITIES.filter(positionProblem), []);
});

test('a city is found by Chinese, pinyin or English', () => {
  const firsts = ['哈尔', 'ha er bin', 'HARBIN', 'xian', "Xi'an", 'urumqi', '臺北', '成都市'].map(
    (typed) => searchCities(typed)[0].zh,
  );
  assert.deepEqual(firsts, ['哈尔滨', '哈尔滨', '哈尔滨', '西安', '西安', '乌鲁木齐', '台北', '成都']);
  assert.equal(findCity('四川省成都市锦江区').en, 'Chengdu');
});

test('the city decides where Shenzhen and Hong Kong touch, and the position between namesakes', () => {
  const border = { lat: 22.53, lng: 114.11 };
  for (const city of ['香港', 'Hong Kong SAR', '九龍', '北區', 'Sheung Shui'])
    assert.ok(isOffMainland({ city, ...border }), city);
  assert.ok(!isOffMainland({ city: '深圳', ...border }));
  assert.ok(!isOffMainland({ city: '厦门市翔安区新店镇', lat: 24.61, lng: 118.24 }));
  assert.ok(isOffMainland({ city: '新北市', lat: 25.01, lng: 121.46 }));
  assert.ok(!isOffMainland({ city: '常州新北区', lat: 31.83, lng: 119.97 }));
});

test('a position outside China is refused with its likely cause', () => {
  assert.match(positionProblem({ lat: 121.47, lng: 31.23 })[0], /swapped/);
  assert.match(positionProblem({ lat: 31.23, lng: -121.47 })[0], /sign/);
  assert.match(positionProblem({ lat: 0, lng: 0 })[0], /0,0/);
  assert.match(positionProblem({ lat: 37.57, lng: 126.98 })[0], /outside China/);
});
