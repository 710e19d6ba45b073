import { pointsAdjustment } from '@hopward/common/schemas/account';
import { Link, useParams } from 'react-router';
import { api, refreshAll, useGet } from '../api';
import { Action } from '../kit/Action';
import { TextField } from '../kit/fields';
import { Form } from '../kit/Form';
import { Badge, Loaded, Page } from '../kit/Page';
import { Table } from '../kit/Table';
import { writeMoment } from '../kit/words';

const REASONS = {
  checkin: 'Check-in',
  review: 'Beer review',
  redeem: 'Points mall',
  refund: 'Refund',
  admin: 'Adjustment',
};

const COLUMNS = {
  Nickname: (user) => (
    <>
      <Link to={user.id}>{user.nickname}</Link> {user.isMember && <Badge kind="waiting">Member</Badge>}{' '}
      {user.isOperator && <Badge>Operator</Badge>}
    </>
  ),
  'Signs in with': (user) => user.email ?? 'A phone number',
  Points: (user) => user.points,
  Joined: (user) => writeMoment(user.createdAt),
};

const LEDGER = {
  When: (entry) => writeMoment(entry.createdAt),
  Reason: (entry) => REASONS[entry.reason],
  Points: ({ delta }) => (delta > 0 ? `+${delta}` : delta),
};

export const People = () => (
  <Page title="People">
    <Table path="/admin/users" columns={COLUMNS} search="Nickname, e-mail or phone" empty="Nobody has signed in yet." />
  </Page>
);

export function Person() {
  const path = `/admin/users/${useParams().id}`;

  const membership = ({ isMember }) => (
    <Action kind={isMember ? 'danger' : 'primary'} run={() => api.patch(path, { isMember: !isMember })} done="Saved">
      {isMember ? 'Revoke membership' : 'Grant membership'}
    </Action>
  );

  async function adjust(values, formik) {
    await api.post(`${path}/points`, values);
    formik.resetForm();
    refreshAll();
  }

  return (
    <Loaded query={useGet(path)}>
      {(user) => (
        <Page title={user.nickname} actions={membership(user)}>
          <h2>{user.points} points</h2>
          <Form schema={pointsAdjustment} initialValues={{ delta: '' }} save={adjust} submit="Adjust points">
            <TextField name="delta" label="Change" hint="Like 50 to give points, or -50 to take them." />
          </Form>
          <Table path={`${path}/points`} columns={LEDGER} empty="The ledger is empty." />
        </Page>
      )}
    </Loaded>
  );
}
