import { optional, text } from '@hopward/common/fields';
import { venueFacts } from '@hopward/common/schemas/venue';
import writeWorkbook from 'write-excel-file/node';
import { z } from 'zod';
import { bySynonym, withDecimalPoint } from '../sheets/readSheet.js';
import { addVenues, storedFacts, updateVenues } from './facts.js';
import { planVenues } from './importPlan.js';

const COLUMNS = {
  externalId: 'id, 编号, 編號, venue id, external id, code, 门店编号, 店铺编号, 编码',
  name: 'name, 名称, 名稱, venue, venue name, name zh, chinese name, 店名, 名字, 中文名, 中文名称, 门店名称, 店铺名称, 商户名称',
  nameEn: 'name_en, 英文名, english name, en name, name english, 英文名称, 英文店名, 名称英文',
  type: 'type, 类型, 類型, category, kind, venue type, 类别, 分类, 门店类型, 店铺类型',
  address: 'address, 地址, addr, street address, 详细地址, 门店地址, 店铺地址',
  city: 'city, 城市, town, 所在城市, 市',
  phone: 'phone, 电话, 電話, tel, telephone, phone number, mobile, 联系电话, 电话号码, 手机, 联系方式',
  lat: 'lat, 纬度, 緯度, latitude',
  lng: 'lng, 经度, 經度, longitude, lon, long',
  hours: 'hours, 营业时间, 營業時間, opening hours, open hours, business hours, opening times, 开放时间',
};

const typeOf = bySynonym({
  bar: 'bar, pub, taproom, beer bar, 酒吧, 精酿酒吧, 酒馆, 啤酒吧',
  restaurant_bar: 'restaurant_bar, restaurant, gastropub, 餐吧, 餐酒吧, 餐酒馆, 餐厅酒吧, 餐厅',
  shop: 'shop, beer shop, bottle shop, store, 啤酒商店, 商店, 瓶子店, 啤酒店',
});

/** A sheet repeats a few spellings of hours over many rows, so each is read once. */
function remembering(schema) {
  const results = new Map();
  return z
    .unknown()
    .optional()
    .transform((cell, context) => {
      if (!results.has(cell)) results.set(cell, schema.safeParse(cell));
      const { data, error } = results.get(cell);
      if (error) context.issues.push(...error.issues);
      return data;
    });
}

const asTyped = (cells) => ({
  ...cells,
  type: typeOf(cells.type) ?? cells.type,
  lat: withDecimalPoint(cells.lat),
  lng: withDecimalPoint(cells.lng),
});

const rowSchema = () =>
  z.preprocess(
    asTyped,
    venueFacts.safeExtend({ externalId: optional(text({ max: 100 })), hours: remembering(venueFacts.shape.hours) }),
  );

/** What `importSheet` needs for a file of venues whose positions are in `datum`. */
export const venueSheet = (datum) => ({
  columns: COLUMNS,
  required: ['name', 'type', 'city', 'lat', 'lng'],
  schema: rowSchema().transform((facts) => storedFacts(facts, datum)),
  plan: planVenues,
  add: addVenues,
  update: updateVenues,
  tables: 'venues',
});

/** The listed venues as an .xlsx, in WGS-84. Its cells are typed, so no name is ever taken for a formula. */
export async function exportVenues(db) {
  const venues = await db.rows(
    `select external_id, name, name_en, type, address, city, phone, lat, lng, hours_text as hours
     from venues where not retired order by id`,
  );
  const fields = Object.keys(COLUMNS);
  const header = fields.map((field) => COLUMNS[field].split(',')[0]);
  return writeWorkbook([header, ...venues.map((venue) => fields.map((field) => venue[field]))], {
    sheet: 'Venues',
  }).toBuffer();
}
