import { api } from '../api';
import { Action } from '../kit/Action';
import { Badge, Page } from '../kit/Page';
import { Table } from '../kit/Table';
import { writeMoment, writePrice } from '../kit/words';

const STATUSES = {
  paid: 'To ship',
  shipped: 'Shipped',
  delivered: 'Delivered',
  pending_payment: 'Unpaid',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

function moves({ id, number, status }) {
  const moveTo = (next) => () => api.patch(`/admin/orders/${id}`, { status: next });
  const stock =
    status === 'paid' ? 'Its goods go back into stock.' : 'Its goods have left, so the stock does not change.';
  return (
    <div className="row">
      {status === 'paid' && (
        <Action kind="primary" run={moveTo('shipped')} done="Marked as shipped">
          Ship
        </Action>
      )}
      {status === 'shipped' && (
        <Action kind="primary" run={moveTo('delivered')} done="Marked as delivered">
          Mark delivered
        </Action>
      )}
      {['paid', 'shipped', 'delivered'].includes(status) && (
        <Action
          kind="danger"
          run={moveTo('refunded')}
          ask={`Refund order ${number}? ${stock}`}
          done="The order is refunded"
        >
          Refund
        </Action>
      )}
    </div>
  );
}

const COLUMNS = {
  Order: (order) => (
    <>
      {order.number} <Badge>{STATUSES[order.status]}</Badge>
      <small>
        {order.buyer.nickname}, {writeMoment(order.createdAt)}
      </small>
    </>
  ),
  Goods: (order) =>
    order.items.map(({ title, qty }, i) => (
      <p key={i}>
        {qty} × {title}
      </p>
    )),
  Total: (order) => (order.tastingId ? 'Tasting' : writePrice(order.totalFen, order.totalPoints)),
  'Deliver to': ({ address }) =>
    address && (
      <>
        {address.region} {address.line}
        <small>
          {address.name}, {address.phone}
        </small>
      </>
    ),
  Next: moves,
};

export const Orders = () => (
  <Page title="Orders">
    <Table
      path="/admin/orders"
      columns={COLUMNS}
      search="Order number"
      filter={{ name: 'status', options: STATUSES }}
      empty="No orders here."
    />
  </Page>
);
