import { chinaLocal, fromChinaLocal } from '@hopward/common/chinaTime';
import { tastingForm } from '@hopward/common/schemas/tasting';
import { useState } from 'react';
import { Link } from 'react-router';
import { api } from '../api';
import { Action } from '../kit/Action';
import { BeerField } from '../kit/BeerField';
import { ConvertedField, TextField } from '../kit/fields';
import { RecordForm } from '../kit/Form';
import { Badge, NewLink, Page } from '../kit/Page';
import { Table } from '../kit/Table';
import { writeMoment } from '../kit/words';

const STATUSES = { open: 'Open', selecting: 'Pick the winners', shipping: 'Shipping', closed: 'Closed' };
const STATES = {
  applied: 'Applied',
  selected: 'Selected',
  not_selected: 'Not selected',
  reviewed: 'Reviewed',
  lapsed: 'Lapsed',
};
const DATES = { applyStart: 'Applications open', applyEnd: 'Applications close', reviewDeadline: 'Review deadline' };

const COLUMNS = {
  Title: (tasting) => (
    <>
      <Link to={tasting.id}>{tasting.title}</Link>
      <small>{tasting.beer.name}</small>
    </>
  ),
  Status: ({ status, upcoming }) => (
    <Badge kind={status === 'selecting' ? 'waiting' : ''}>{upcoming ? 'Scheduled' : STATUSES[status]}</Badge>
  ),
  [DATES.applyEnd]: (tasting) => writeMoment(tasting.applyEnd),
  Applicants: (tasting) => tasting.applicantCount,
  Slots: (tasting) => tasting.slots,
};

export const Tastings = () => (
  <Page title="Tastings" actions={<NewLink noun="tasting" />}>
    <Table path="/admin/tastings" columns={COLUMNS} empty="No tastings yet." />
  </Page>
);

function Applicants({ tasting: { id, slots, status } }) {
  const [userIds, setUserIds] = useState([]);
  const picking = status === 'open' || status === 'selecting';

  function name(applicant) {
    if (!picking) return applicant.nickname;
    const picked = userIds.includes(applicant.id);
    const toggle = () =>
      setUserIds(picked ? userIds.filter((other) => other !== applicant.id) : [...userIds, applicant.id]);
    return (
      <label className="row">
        <input type="checkbox" checked={picked} disabled={!picked && userIds.length >= slots} onChange={toggle} />
        {applicant.nickname}
      </label>
    );
  }

  return (
    <>
      <header>
        <h2>Applicants{picking && `: ${userIds.length} of ${slots} picked`}</h2>
        {picking && userIds.length > 0 && (
          <Action
            kind="primary"
            run={() => api.post(`/admin/tastings/${id}/winners`, { userIds })}
            ask="This closes applications and tells everyone the result. It cannot be undone."
            done="The winners’ deliveries are in Orders"
          >
            Confirm the winners
          </Action>
        )}
      </header>
      <Table
        path={`/admin/tastings/${id}/applications`}
        empty="Nobody has applied yet."
        columns={{
          Applicant: name,
          Reason: (row) => row.reason,
          'Beer reviews': (row) => row.reviewCount,
          'Times lapsed': (row) => row.lapsedCount,
          State: (row) => STATES[row.state],
        }}
      />
    </>
  );
}

const BLANK = { title: '', beerId: '', slots: '', applyStart: '', applyEnd: '', reviewDeadline: '' };

export const TastingForm = () => (
  <RecordForm
    path="/admin/tastings"
    noun="tasting"
    schema={tastingForm}
    blank={BLANK}
    below={(tasting) => <Applicants tasting={tasting} />}
  >
    <TextField name="title" label="Title" wide />
    <BeerField />
    {Object.entries(DATES).map(([name, label]) => (
      <ConvertedField
        key={name}
        name={name}
        label={label}
        type="datetime-local"
        hint="China Standard Time."
        show={chinaLocal}
        read={(local) => local && fromChinaLocal(local)}
      />
    ))}
    <TextField name="slots" label="Slots" inputMode="numeric" />
  </RecordForm>
);
