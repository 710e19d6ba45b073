import { venueForm } from '@hopward/common/schemas/venue';
import { api } from '../../api';
import { Action } from '../../kit/Action';
import { PhotoField, SelectField, TextField } from '../../kit/fields';
import { RecordForm } from '../../kit/Form';
import { HoursField } from './HoursField';
import { PositionField } from './PositionField';
import { TYPES } from './words';

const BLANK = {
  name: '',
  nameEn: '',
  type: '',
  city: '',
  address: '',
  phone: '',
  lat: '',
  lng: '',
  datum: '',
  hours: '',
  photoUrls: [],
};

function retirement({ id, name, retired }) {
  const run = () => api.patch(`/admin/venues/${id}`, { retired: !retired });
  if (retired)
    return (
      <Action run={run} done="Back on the map">
        Put back on the map
      </Action>
    );
  return (
    <Action kind="danger" run={run} ask={`Take ${name} off the map? Its reviews are kept.`} done="Retired">
      Retire
    </Action>
  );
}

export const VenueForm = () => (
  <RecordForm
    path="/admin/venues"
    noun="venue"
    schema={venueForm}
    blank={BLANK}
    extraValues={(venue) => ({ datum: 'wgs84', hours: venue.hoursText ?? '' })}
    actions={retirement}
  >
    <TextField name="name" label="Name on the sign" />
    <TextField name="nameEn" label="English name" />
    <SelectField name="type" label="Type" options={TYPES} />
    <TextField name="phone" label="Phone" inputMode="tel" />
    <TextField name="city" label="City" />
    <TextField name="address" label="Address" />
    <PositionField />
    <HoursField />
    <PhotoField name="photoUrls" label="Photos" max={12} />
  </RecordForm>
);
