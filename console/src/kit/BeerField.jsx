import { useField } from 'formik';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useGet } from '../api';
import { Field } from './fields';

/** Links a record to a beer in the catalogue, found by searching. */
export function BeerField({ hint }) {
  const [{ value }, , { setValue }] = useField('beerId');
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed.trim(), 250);
  const chosen = useGet(`/admin/beers/${value}`, undefined, { enabled: Boolean(value) }).data;
  const found = useGet('/admin/beers', { q, limit: 6 }, { enabled: Boolean(q) }).data?.items;

  return (
    <Field name="beerId" label="Beer" hint={found?.length === 0 ? 'No beer matches.' : hint} wide>
      {(control) =>
        value ? (
          <div className="row">
            <output id={control.id}>{chosen && `${chosen.name}, ${chosen.brewery}`}</output>
            <button type="button" onClick={() => setValue('')}>
              Change
            </button>
          </div>
        ) : (
          <div className="row">
            <input
              {...control}
              type="search"
              placeholder="Search the catalogue"
              value={typed}
              onChange={({ target }) => setTyped(target.value)}
            />
            {found?.map(({ id, name, brewery }) => (
              <button key={id} type="button" onClick={() => setValue(id)}>
                {name}, {brewery}
              </button>
            ))}
          </div>
        )
      }
    </Field>
  );
}
