import { beerForm } from '@hopward/common/schemas/beer';
import { Link } from 'react-router';
import { api } from '../api';
import { Action } from '../kit/Action';
import { Photo, PhotoField, TextField } from '../kit/fields';
import { RecordForm } from '../kit/Form';
import { NewLink, Page } from '../kit/Page';
import { SheetImport } from '../kit/SheetImport';
import { Table } from '../kit/Table';

function verdicts({ id, name, status }) {
  const setStatus = (next) => () => api.patch(`/admin/beers/${id}`, { status: next });
  if (status === 'active') {
    return (
      <Action
        kind="danger"
        run={setStatus('rejected')}
        ask={`Take ${name} out of the catalogue? Its reviews are kept.`}
        done="Withdrawn"
      >
        Withdraw
      </Action>
    );
  }
  return (
    <div className="row">
      <Action kind="primary" run={setStatus('active')} done="It is in the catalogue">
        Approve
      </Action>
      {status === 'pending' && (
        <Action kind="danger" run={setStatus('rejected')} done="Rejected">
          Reject
        </Action>
      )}
    </div>
  );
}

const NAMES = { Name: (beer) => <Link to={beer.id}>{beer.name}</Link>, Brewery: (beer) => beer.brewery };

export const Beers = () => (
  <Page
    title="Beers"
    actions={
      <>
        <Link to="import" className="button">
          Import
        </Link>
        <NewLink noun="beer" />
      </>
    }
  >
    <Table
      path="/admin/beers"
      search="Beer or brewery"
      filter={{ name: 'status', options: { active: 'In the catalogue', rejected: 'Rejected or withdrawn' } }}
      empty="No beers here."
      columns={{
        ...NAMES,
        Style: (beer) => beer.style,
        ABV: (beer) => beer.abv !== null && `${beer.abv}%`,
        Score: (beer) => beer.avgOverall && `${beer.avgOverall.toFixed(1)}\u00a0(${beer.reviewCount})`,
      }}
    />
  </Page>
);

export const Suggestions = () => (
  <Page title="Suggestions">
    <Table
      path="/admin/beers?status=pending"
      empty="No suggestions are waiting."
      columns={{
        ...NAMES,
        Barcode: (beer) => beer.barcodes.join(', '),
        Photo: (beer) => beer.photoUrl && <Photo url={beer.photoUrl} />,
        From: (beer) => beer.suggester,
        Verdict: verdicts,
      }}
    />
  </Page>
);

export const BeerImport = () => (
  <SheetImport
    title="Import beers"
    path="/admin/beers/import"
    columns="Required columns: name 名称, brewery 酒厂. Optional: id 编号, country 国家, city 城市, style 风格, abv 酒精度, ibu 苦度, barcode 条码, description 简介."
  />
);

const BLANK = { name: '', brewery: '', style: '', abv: '', ibu: '', barcodes: '', description: '', photoUrl: null };

export const BeerForm = () => (
  <RecordForm
    path="/admin/beers"
    noun="beer"
    schema={beerForm}
    blank={BLANK}
    extraValues={(beer) => ({ barcodes: beer.barcodes.join(', ') })}
    actions={verdicts}
  >
    <TextField name="name" label="Name" />
    <TextField name="brewery" label="Brewery" hint="A name that is new adds a brewery." />
    <TextField name="style" label="Style" />
    <TextField name="barcodes" label="Barcodes" hint="EAN-13, EAN-8 or UPC-A, with commas between them." />
    <TextField name="abv" label="ABV (%)" inputMode="decimal" />
    <TextField name="ibu" label="IBU" inputMode="numeric" />
    <TextField name="description" label="Description" rows={5} wide />
    <PhotoField name="photoUrl" label="Photo" />
  </RecordForm>
);
