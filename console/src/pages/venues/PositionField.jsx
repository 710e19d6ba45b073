import { CITIES, findCity } from '@hopward/common/cities';
import { positionProblem, toWgs84 } from '@hopward/common/datum';
import { narrow } from '@hopward/common/fields';
import { useFormikContext } from 'formik';
import { lazy, Suspense } from 'react';
import { SelectField, TextField } from '../../kit/fields';
import { DATUM_TITLES } from './words';

const PinMap = lazy(() => import('./PinMap'));

export function PositionField() {
  const { values, initialValues, setValues } = useFormikContext();
  const typed = { city: values.city, lat: Number(narrow(`${values.lat}`)), lng: Number(narrow(`${values.lng}`)) };
  const pin = values.datum && !positionProblem(typed) ? toWgs84(typed, values.datum) : null;

  /** Numbers that replace ours may come from any map, so their datum has to be stated. */
  function type(change) {
    const wereOurs = typeof values.lat === 'number' && typeof values.lng === 'number';
    setValues({ ...values, ...change, ...(wereOurs && { datum: '' }) });
  }

  /** A pasted pair fills both fields. In China the longitude is always the larger. */
  function onPaste(event) {
    const numbers = event.clipboardData
      .getData('text')
      .normalize('NFKC')
      .match(/-?\d+\.\d+/g);
    if (numbers?.length !== 2) return;
    event.preventDefault();
    const [lat, lng] = numbers.sort((a, b) => Math.abs(a) - Math.abs(b));
    type({ lat, lng });
  }
  const control = { inputMode: 'decimal', onPaste, onChange: ({ target }) => type({ [target.name]: target.value }) };

  return (
    <>
      <div className="stack">
        <TextField
          name="lat"
          label="Latitude"
          hint="Paste both numbers here, in either order, or drag the pin."
          {...control}
        />
        <TextField name="lng" label="Longitude" {...control} />
        <SelectField name="datum" label="Datum" options={DATUM_TITLES} hint="Which map these numbers came from." />
      </div>
      <Suspense fallback={<div className="map" />}>
        <PinMap
          pin={pin}
          town={initialValues.lat === '' ? (findCity(values.city) ?? CITIES[0]) : initialValues}
          onMove={({ lat, lng }) =>
            setValues({ ...values, lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)), datum: 'wgs84' })
          }
        />
      </Suspense>
    </>
  );
}
