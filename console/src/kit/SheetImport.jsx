import { SHEET_LIMITS } from '@hopward/common/sheets';
import { says } from '@hopward/common/validation';
import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { api } from '../api';
import { Action } from './Action';
import { Field, SelectField } from './fields';
import { Form } from './Form';
import { Page } from './Page';
import { Rows } from './Table';

const MEGABYTES = SHEET_LIMITS.bytes / 2 ** 20;
const PROBLEMS_AT_A_TIME = 200;

const file = z
  .instanceof(File)
  .refine(({ size }) => size <= SHEET_LIMITS.bytes, says(`The file is over ${MEGABYTES} MB`));

const count = (number) => number.toLocaleString('en');

function FileField() {
  const { setFieldValue } = useFormikContext();
  return (
    <Field
      name="file"
      label="File"
      wide
      hint={`CSV or .xlsx, up to ${MEGABYTES} MB and ${count(SHEET_LIMITS.rows)} rows.`}
    >
      {({ value, ...control }) => (
        <input
          {...control}
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          onChange={({ target }) => setFieldValue('file', target.files[0] ?? null)}
        />
      )}
    </Field>
  );
}

function Report({ report }) {
  const [shown, setShown] = useState(PROBLEMS_AT_A_TIME);
  const { written, problems, samples } = report;
  const figures = {
    added: written ? 'Added' : 'To add',
    updated: written ? 'Updated' : 'To update',
    unchanged: 'Unchanged',
    refused: 'Refused',
  };
  const notes = [
    ...report.notes,
    report.ignoredColumns.length > 0 && `Ignored columns: ${report.ignoredColumns.join(', ')}`,
  ];
  return (
    <>
      <div className="figures">
        {Object.entries(figures).map(([name, title]) => (
          <p key={name} className="card">
            {title} <strong>{count(report[name])}</strong>
            <small>
              {samples[name]
                ?.slice(0, 6)
                .map((row) => row.name)
                .join(', ')}
              {samples[name]?.length > 6 && '…'}
            </small>
          </p>
        ))}
      </div>
      {notes.filter(Boolean).map((note) => (
        <p key={note} className="note">
          {note}
        </p>
      ))}
      {problems.length > 0 && (
        <Rows
          rows={problems.slice(0, shown)}
          columns={{ Line: (row) => row.line, Column: (row) => row.column, Cause: (row) => row.cause }}
        />
      )}
      {problems.length > shown && <button onClick={() => setShown(shown + PROBLEMS_AT_A_TIME)}>Show more</button>}
    </>
  );
}

/** Checks a file, shows what it would do, and then does it. `fields` is the schema of any that `children` add. */
export function SheetImport({ title, path, columns, fields = {}, children }) {
  const [checked, setChecked] = useState(null);

  // A check that comes back after the form has changed is about another file or datum.
  const changes = useRef(0);

  function forget() {
    changes.current++;
    setChecked(null);
  }

  async function send(values, options) {
    const before = changes.current;
    const report = await api.postForm(path, { ...values, ...options }, { timeout: 0 });
    if (before === changes.current || report.written) setChecked({ values, report });
  }
  const { report, values } = checked ?? {};

  return (
    <Page title={title}>
      <p className="note">{columns}</p>
      <div onChange={forget}>
        <Form
          schema={z.object({ file, ...fields })}
          initialValues={{
            file: null,
            encoding: 'utf-8',
            ...Object.fromEntries(Object.keys(fields).map((name) => [name, ''])),
          }}
          save={(chosen) => send(chosen, { dryRun: true })}
          submit="Check the file"
        >
          <FileField />
          {children}
          <SelectField
            name="encoding"
            label="Text encoding"
            options={{ 'utf-8': 'UTF-8', gb18030: 'GB18030 (CSV from Chinese Excel)' }}
          />
        </Form>
      </div>
      {report && (
        <>
          <header>
            <h2>{report.written ? 'Imported' : 'Nothing has changed yet'}</h2>
            {!report.written && report.added + report.updated > 0 && (
              <Action kind="primary" done="Imported" run={() => send(values, { skipInvalid: report.refused > 0 })}>
                {report.refused > 0 ? 'Import the good rows' : 'Import'}
              </Action>
            )}
          </header>
          <Report report={report} />
        </>
      )}
    </Page>
  );
}
