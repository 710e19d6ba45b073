import { useMutation } from '@tanstack/react-query';
import { useField, useFormikContext } from 'formik';
import { useId, useState } from 'react';
import { api } from '../api';

/** A label, a control, and the field's error or hint. `children` gets the control's props. */
export function Field({ name, label, hint, wide, failure, children }) {
  const id = useId();
  const [field, meta] = useField(name);
  const { submitCount } = useFormikContext();
  const error = failure ?? (submitCount > 0 ? meta.error : undefined);
  return (
    <div className={wide ? 'field wide' : 'field'}>
      <label htmlFor={id}>{label}</label>
      {children({ ...field, id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` })}
      <small id={`${id}-note`} className={error && 'wrong'}>
        {error ?? hint}
      </small>
    </div>
  );
}

export function TextField({ name, label, hint, wide, failure, ...rest }) {
  const Control = rest.rows ? 'textarea' : 'input';
  return <Field {...{ name, label, hint, wide, failure }}>{(control) => <Control {...control} {...rest} />}</Field>;
}

/** A field typed in another form than it is kept in, such as yuan for fen. `show` and `read` convert. */
export function ConvertedField({ show, read, ...field }) {
  const [{ value }, , { setValue }] = useField(field.name);
  const [typed, setTyped] = useState(value ? show(value) : '');
  function onChange({ target }) {
    setTyped(target.value);
    setValue(read(target.value));
  }
  return <TextField {...field} value={typed} onChange={onChange} />;
}

/** `options` maps each value to its title. */
export const SelectField = ({ options, ...field }) => (
  <Field {...field}>
    {(control) => (
      <select {...control}>
        {control.value === '' && <option value="">Choose…</option>}
        {Object.entries(options).map(([value, title]) => (
          <option key={value} value={value}>
            {title}
          </option>
        ))}
      </select>
    )}
  </Field>
);

export function CheckField({ name, label }) {
  const [field] = useField({ name, type: 'checkbox' });
  return (
    <label className="row wide">
      <input type="checkbox" {...field} /> {label}
    </label>
  );
}

export const Photo = ({ url }) => (
  <a href={url} target="_blank" rel="noreferrer">
    <img className="photo" src={`${url}?size=small`} alt="Open full size" />
  </a>
);

/** With `max` its value is a list of URLs, and without, one URL or null. */
export function PhotoField({ name, label, max }) {
  const [{ value }, , { setValue }] = useField(name);
  const urls = [value ?? []].flat();
  const room = (max ?? 1) - urls.length;
  const set = (list) => setValue(max ? list : (list[0] ?? null));

  const upload = useMutation({
    async mutationFn(files) {
      const list = [...urls];
      try {
        for (const file of files) {
          // No schema takes '', so the form cannot be saved while a photo is on its way.
          set([...list, '']);
          list.push((await api.postForm('/media', { file }, { timeout: 60_000 })).url);
        }
      } finally {
        set(list);
      }
    },
  });

  function choose({ target }) {
    upload.mutate([...target.files].slice(0, room));
    target.value = '';
  }

  return (
    <Field
      name={name}
      label={label}
      wide
      failure={upload.error?.fields?.file ?? upload.error?.message}
      hint={upload.isPending ? 'Uploading…' : 'Up to 10 MB each.'}
    >
      {({ id }) => (
        <div className="row">
          {urls.filter(Boolean).map((url) => (
            <div key={url} className="field">
              <Photo url={url} />
              <button
                type="button"
                disabled={upload.isPending}
                onClick={() => set(urls.filter((other) => other !== url))}
              >
                Remove
              </button>
            </div>
          ))}
          <input
            id={id}
            type="file"
            accept="image/jpeg,image/png,image/webp"
            multiple={room > 1}
            disabled={room <= 0 || upload.isPending}
            onChange={choose}
          />
        </div>
      )}
    </Field>
  );
}
