import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { metresBetween } from '@hopward/common/distance';
import { SHEET_LIMITS } from '@hopward/common/sheets';
import { readSheet } from 'read-excel-file/node';
import { upload } from './support/caller.js';
import { runScript } from './support/commands.js';
import { addPhoto, addVenue, venueScores } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { operator, db } = api;

const send = (content, options, name = 'venues.csv') =>
  operator.post('/admin/venues/import', upload(content, name, { datum: 'wgs84', ...options }));
const load = async (...args) => (await send(...args)).body;
const counts = ({ added, updated, unchanged, refused }) => [added, updated, unchanged, refused];
const stored = () => db.rows('select name, type, city, lat, lng from venues order by id');

const HEADER = 'name,type,city,lat,lng';
const MALT = { name: '麦浪', type: 'restaurant_bar', city: '上海', lat: 31.23, lng: 121.47 };

beforeEach(() => db.run('truncate venues cascade'));

const SAVED_AS = {
  'with a byte-order mark and Windows line ends': `\uFEFF${HEADER}\r\n麦浪,restaurant_bar,上海,31.23,121.47\r\n`,
  'with semicolons and decimal commas': 'Name;TYPE;City;Latitude;Longitude\n麦浪;Restaurant-bar;上海;31,23;121,47',
  'with tabs, Chinese headings and full-width digits':
    '经度\t纬度\t城市\t类型\t名称\n１２１．４７\t31.23\t上海\t餐吧\t 麦浪 ',
  'with headings in both languages': '名称 Name,类型 Type,城市 City,纬度 Lat,经度 Lng\n麦浪,餐吧,上海,31.23,121.47',
  'with a title and empty rows': `Bars, spring list\n\n${HEADER}\n,,,,\n麦浪,餐吧,上海,31.23,121.47\n\n`,
};

for (const [how, content] of Object.entries(SAVED_AS)) {
  test(`a file saved ${how}`, async () => {
    await load(content);
    assert.deepEqual(await stored(), [MALT]);
  });
}

test('GB18030 is refused by name, and read when chosen', async () => {
  const bytes = Buffer.from(`${HEADER}\n\xc2\xf3\xc0\xcb,restaurant_bar,\xc9\xcf\xba\xa3,31.23,121.47`, 'latin1');
  assert.match((await load(bytes)).error.message, /not UTF-8.*GB18030/);
  await load(bytes, { encoding: 'gb18030' });
  assert.deepEqual(await stored(), [MALT]);
});

test('one bad row changes nothing, and every bad row is named by line, column and cause', async () => {
  const content = [
    '名称,type,city,lat,lng,hours,owner',
    '"Two\nlines",bar,Atlantis,31.23,121.47,,Li',
    ',bar,上海,31.23,121.47,,',
    'Swapped,bar,上海,121.47,31.23,,',
    'Moody,cafe,上海,31.23,121.47,看老板心情,',
    'Hops, Rye,bar,上海,31.23,121.47,,Li',
  ].join('\n');
  const report = await load(content);
  assert.deepEqual(
    report.problems.map(({ line, column }) => [line, column]),
    [
      [4, '名称'],
      [5, 'lat'],
      [6, 'type'],
      [6, 'hours'],
      [7, null],
    ],
  );
  assert.match(report.problems[1].cause, /swapped/);
  assert.match(report.notes[0], /Atlantis/);
  assert.deepEqual([report.written, report.ignoredColumns, await stored()], [false, ['owner'], []]);

  assert.deepEqual(counts(await load(content, { skipInvalid: true, dryRun: true })), [1, 0, 0, 4]);
  assert.deepEqual(await stored(), []);
  await load(content, { skipInvalid: true });
  assert.equal((await stored()).length, 1);
});

test('a file that cannot be used says why', async () => {
  const causes = [
    ['\n', /empty/],
    [HEADER, /no rows/],
    ['name,city,lat,lng\nA,上海,31,121', /no column for: type/],
    [`${HEADER},店名\nA,bar,上海,31,121,B`, /same column/],
    [`${HEADER}\n"A,bar,上海,31,121`, /Line 2.*quotation/],
    [HEADER + '\nA'.repeat(SHEET_LIMITS.rows + 1), /over 200,000 rows/],
    [Buffer.alloc(SHEET_LIMITS.bytes + 1), /over 50 MB/],
  ];
  for (const [content, cause] of causes) assert.match((await load(content)).error.message, cause);
  assert.match((await load('text', {}, 'a.xlsx')).error.message, /not a readable .xlsx/);
  assert.deepEqual(Object.keys((await load(HEADER, { datum: '' })).error.fields), ['datum']);
});

test('positions are converted from the stated datum, except off the mainland', async () => {
  await load(`${HEADER}\nA,bar,上海,31.23635,121.480238\nB,bar,九龍,22.3,114.17`, { datum: 'bd09' });
  const [shanghai, kowloon] = await stored();
  assert.ok(metresBetween(shanghai, { lat: 31.232344, lng: 121.469163 }) < 2);
  assert.deepEqual([kowloon.lat, kowloon.lng], [22.3, 114.17]);
});

test('importing again updates, and keeps branches, reviews, photos, missing columns and retirement', async () => {
  await load(
    `id,${HEADER},phone,hours\na,Cask,bar,上海,31.23,121.47,021-1,24/7\n,Chain,bar,上海,31.24,121.47,,\n,Chain,bar,上海,31.25,121.47,,`,
  );
  const { id } = await db.one("select id from venues where external_id = 'a'");
  const photo = await addPhoto(operator);
  await operator.ok.post(`/venues/${id}/reviews`, venueScores(5));
  await db.run('update venues set retired = true, photo_urls = $2 where id = $1', [id, [photo]]);

  const report = await load(
    `id,${HEADER}\na,New Cask,bar,上海,31.22,121.47\n,CHAIN,shop,上海,31.24001,121.47\n,Chain,bar,上海,31.25,121.47\n,Chain,bar,上海,31.26,121.47`,
  );
  assert.deepEqual(counts(report), [1, 2, 1, 0]);
  const cask = await operator.ok.get(`/admin/venues/${id}`);
  assert.deepEqual(
    [cask.name, cask.lat, cask.phone, cask.hours.week[0], cask.score, cask.photoUrls, cask.retired],
    ['New Cask', 31.22, '021-1', [[0, 1440]], 5, [photo], true],
  );
});

test("a repeated row, and another city's sheet numbered from 1 again, overwrite nothing", async () => {
  await load(`id,${HEADER}\n1,Cask,bar,上海,31.23,121.47`);
  const { problems } = await load(
    `id,${HEADER}\n1,Keg,bar,北京,39.9,116.4\n2,Tun,bar,北京,39.8,116.4\n2,Vat,bar,北京,39.7,116.4\n,Tun,bar,北京,39.8,116.4`,
  );
  assert.deepEqual(
    problems.map(({ cause }) => cause),
    ['This id belongs to Cask in 上海', 'Same id as line 3', 'Same name and spot as line 3'],
  );
});

test('an export imports again unchanged, and a name in it stays text', async () => {
  await addVenue(operator, {
    name: '=SUM(A1)',
    phone: '+86 21 0001',
    hours: '周一至周日\n18:00-次日02:00',
    datum: 'gcj02',
  });
  await addVenue(operator, { name: '007', nameEn: '<b>&', lat: 31.232300000000002 });
  const workbook = await operator.ok.get('/admin/venues/export');
  assert.deepEqual(
    (await readSheet(workbook)).map((row) => row[1]),
    ['name', '=SUM(A1)', '007'],
  );
  assert.deepEqual(counts(await load(workbook, {}, 'venues.xlsx')), [0, 0, 2, 0]);
});

test('the command needs a datum, exits non-zero on a refusal, and a running server shows its result', async () => {
  const file = `${HEADER}\nCask,bar,上海,31.23,121.47\n,bar,上海,31.23,121.47`;
  const run = (...options) => runScript(api, 'importVenues', options, file);
  assert.match((await run()).output, /--datum/);
  const refused = await run('--datum', 'wgs84');
  assert.equal(refused.code, 1);
  assert.match(refused.output, /Line 3, name: Required/);
  assert.equal((await run('--datum', 'WGS-84', '--skip-invalid')).code, 0);
  assert.equal((await api.guest.ok.get('/venues?lat=31.23&lng=121.47')).total, 1);
});

test('a row that stops short keeps the rest, an empty cell clears with a note, and a formula error is refused', async () => {
  const sheet = (...ends) =>
    [`id,${HEADER},phone`, ...ends.map((end, i) => `${i},Bar ${i},bar,上海,31.23,121.47${end}`)].join('\n');
  await load(sheet(',1', ',2', ',3'));
  const { notes, problems } = await load(sheet('', ',', ',#N/A'), { skipInvalid: true });
  assert.deepEqual(
    (await db.rows('select phone from venues order by id')).map(({ phone }) => phone),
    ['1', null, '3'],
  );
  assert.deepEqual([notes, problems[0].line], [['Lines whose empty cells clear what was stored: 3'], 4]);
});
