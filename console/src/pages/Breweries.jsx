import { breweryForm } from '@hopward/common/schemas/beer';
import { Link } from 'react-router';
import { TextField } from '../kit/fields';
import { RecordForm } from '../kit/Form';
import { NewLink, Page } from '../kit/Page';
import { Table } from '../kit/Table';

const COLUMNS = {
  Name: (brewery) => <Link to={brewery.id}>{brewery.name}</Link>,
  City: (brewery) => brewery.city,
  Country: (brewery) => brewery.country,
  Beers: (brewery) => brewery.beerCount,
};

export const Breweries = () => (
  <Page title="Breweries" actions={<NewLink noun="brewery" />}>
    <Table
      path="/admin/breweries"
      columns={COLUMNS}
      search="Name"
      empty="No breweries yet. Adding a beer adds its brewery."
    />
  </Page>
);

export const BreweryForm = () => (
  <RecordForm
    path="/admin/breweries"
    noun="brewery"
    schema={breweryForm}
    blank={{ name: '', externalId: '', country: '', city: '', lat: '', lng: '' }}
  >
    <TextField name="name" label="Name" />
    <TextField name="externalId" label="Your own reference" />
    <TextField name="country" label="Country" />
    <TextField name="city" label="City" />
    <TextField name="lat" label="Latitude (WGS-84)" inputMode="decimal" />
    <TextField name="lng" label="Longitude (WGS-84)" inputMode="decimal" />
  </RecordForm>
);
