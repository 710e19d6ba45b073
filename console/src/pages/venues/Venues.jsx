import { DATUMS } from '@hopward/common/datum';
import { Link } from 'react-router';
import { z } from 'zod';
import { api } from '../../api';
import { Action } from '../../kit/Action';
import { SelectField } from '../../kit/fields';
import { Badge, NewLink, Page } from '../../kit/Page';
import { SheetImport } from '../../kit/SheetImport';
import { Table } from '../../kit/Table';
import { DATUM_TITLES, TYPES } from './words';

async function download() {
  const href = URL.createObjectURL(await api.get('/admin/venues/export', { responseType: 'blob', timeout: 0 }));
  Object.assign(document.createElement('a'), { href, download: 'hopward-venues-wgs84.xlsx' }).click();
  URL.revokeObjectURL(href);
}

const COLUMNS = {
  Name: (venue) => (
    <>
      <Link to={`${venue.id}`}>{venue.name}</Link> {venue.retired && <Badge>Retired</Badge>}
      <small>{venue.nameEn}</small>
    </>
  ),
  Type: (venue) => TYPES[venue.type],
  Address: (venue) => [venue.city, venue.address].filter(Boolean).join(' '),
  Hours: (venue) => venue.hoursText ?? <small>Unknown</small>,
  Score: (venue) => venue.score && `${venue.score.toFixed(1)}\u00a0(${venue.reviewCount})`,
};

export const Venues = () => (
  <Page
    title="Venues"
    actions={
      <>
        <Action run={download} done="Exported, with positions in WGS-84">
          Export
        </Action>
        <Link to="import" className="button">
          Import
        </Link>
        <NewLink noun="venue" />
      </>
    }
  >
    <Table
      path="/admin/venues"
      columns={COLUMNS}
      search="Name, address or city"
      empty="No venues yet. Import a sheet, or add one."
    />
  </Page>
);

export const VenueImport = () => (
  <SheetImport
    title="Import venues"
    path="/admin/venues/import"
    columns="Required columns: name 名称, type 类型, city 城市, lat 纬度, lng 经度. Optional: id 编号, name_en 英文名, address 地址, phone 电话, hours 营业时间."
    fields={{ datum: z.enum(DATUMS) }}
  >
    <SelectField
      name="datum"
      label="Datum"
      options={DATUM_TITLES}
      hint="Where the positions came from. The wrong one moves every pin by 500 m or more."
    />
  </SheetImport>
);
