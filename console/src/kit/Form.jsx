import { check, inLanguage } from '@hopward/common/validation';
import { FormikProvider, useFormik, useFormikContext } from 'formik';
import { useEffect } from 'react';
import { Link, useBeforeUnload, useBlocker, useLocation, useNavigate, useParams } from 'react-router';
import { api, refreshAll, useGet } from '../api';
import { Action } from './Action';
import { Failure, Loaded, Page } from './Page';
import { toast } from './Toast';

/** Formik, checked by the schema that the server uses. `save` gets the values as they were typed. */
export function Form({ schema, initialValues, save, submit = 'Save', beside, children }) {
  const formik = useFormik({
    initialValues,
    validate: (values) => inLanguage(check(schema, values).problems ?? {}, 'en'),
    async onSubmit(values, helpers) {
      helpers.setStatus(null);
      try {
        await save(values, helpers);
      } catch (error) {
        helpers.setErrors(error.fields ?? {});
        helpers.setStatus(error.message);
      }
    },
  });
  const failure = formik.submitCount > 0 && !formik.isValid ? 'Some fields need correcting' : formik.status;

  return (
    <FormikProvider value={formik}>
      <form className="card" noValidate onSubmit={formik.handleSubmit}>
        {children}
        {failure && <Failure>{failure}</Failure>}
        <div className="row wide">
          <button type="submit" className="primary" disabled={formik.isSubmitting}>
            {submit}
          </button>
          {beside}
        </div>
      </form>
    </FormikProvider>
  );
}

function DraftGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  const blocker = useBlocker(dirty && !isSubmitting);
  useBeforeUnload((event) => dirty && event.preventDefault());
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    if (window.confirm('Leave without saving?')) blocker.proceed();
    else blocker.reset();
  }, [blocker]);
  return null;
}

/**
 * The page that adds (`/new`) or edits (`/:id`) a record under `path`. `blank` holds a new record's values, and names
 * the fields taken from an existing one; `extraValues(record)` adds to them. `actions` and `below` get the record too.
 */
export function RecordForm({ path, noun, schema, blank, extraValues, actions, below, deletable, children }) {
  const { id } = useParams();
  const navigate = useNavigate();
  const cameFromList = useLocation().key !== 'default';
  const isNew = id === 'new';
  const query = useGet(`${path}/${id}`, undefined, { enabled: !isNew, gcTime: 0 });

  const leave = () => (cameFromList ? navigate(-1) : navigate('..', { relative: 'path' }));
  const remove = () => api.delete(`${path}/${id}`).then(leave);

  async function save(values) {
    await (isNew ? api.post(path, values) : api.put(`${path}/${id}`, values));
    toast('Saved');
    refreshAll();
    await leave();
  }

  const form = (record) => (
    <Form
      key={id}
      schema={schema}
      initialValues={{
        ...Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record?.[name] ?? empty])),
        ...(record && extraValues?.(record)),
      }}
      save={save}
      beside={
        <Link to=".." relative="path" className="button">
          Cancel
        </Link>
      }
    >
      <DraftGuard />
      {children}
    </Form>
  );

  return (
    <Page
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      actions={
        query.data && (
          <>
            {actions?.(query.data)}
            {deletable && (
              <Action kind="danger" run={remove} ask={`Delete this ${noun}?`} done="Deleted">
                Delete
              </Action>
            )}
          </>
        )
      }
    >
      {isNew ? form() : <Loaded query={query}>{form}</Loaded>}
      {query.data && below?.(query.data)}
    </Page>
  );
}
