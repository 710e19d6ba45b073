import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askFirst, Banner, Button, Column, Loaded, Menu, MenuRow, Page, Screen, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useWrite } from '../../hooks/useWrite';
import { writeMoment } from '../../lib/dates';
import { writePrice } from '../../lib/prices';
import { addressRow } from '../addresses/AddressChoice';
import { Bill } from './Bill';
import { cancelOrder, orderQuery, payOrder } from './queries';

function TimeToPay({ until }) {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.floor((until - useNow(1000)) / 1000));
  return (
    <Banner
      icon="time-outline"
      role="timer"
      text={t('shop.timeToPay', { time: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` })}
    />
  );
}

function Order({ order, fetchedAt }) {
  const { t } = useTranslation();
  const { id, status } = order;
  const [pay, paying] = useWrite(() => payOrder(id));
  const [cancel, cancelling] = useWrite(() => cancelOrder(id));
  const isUnpaid = status === 'pending_payment';
  const askCancel = () =>
    askFirst(
      {
        title: t('shop.cancelTitle'),
        body: !isUnpaid && t('shop.cancelBody'),
        action: t('shop.cancel'),
        cancel: t('shop.keep'),
      },
      cancel,
    );

  return (
    <Page
      footer={
        isUnpaid && <Button title={t('shop.pay', { total: writePrice(order.totalFen) })} busy={paying} onPress={pay} />
      }
    >
      <Column gap={2}>
        <Text type="title" role="heading" aria-level={2}>
          {t(`shop.statuses.${status}`)}
        </Text>
        <Text type="note" tone="soft" selectable>
          {t('shop.number', { number: order.number })} · {writeMoment(order.createdAt)}
        </Text>
      </Column>
      {isUnpaid && <TimeToPay until={fetchedAt + order.secondsToPay * 1000} />}
      <Bill
        lines={order.items.map((item) => ({ ...item, priceFen: item.unitPriceFen, pointsCost: item.unitPoints }))}
      />
      <Menu>
        <MenuRow icon="location-outline" {...addressRow(order.address)} />
      </Menu>
      {(isUnpaid || status === 'paid') && !order.tastingId && (
        <Button kind="secondary" title={t('shop.cancel')} busy={cancelling} onPress={askCancel} />
      )}
    </Page>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery({
    ...orderQuery(route.params.id),
    refetchInterval: ({ state }) => state.data?.status === 'pending_payment' && 5000,
  });
  return (
    <Screen title={t('shop.order')}>
      <Loaded query={query}>{(order) => <Order order={order} fetchedAt={query.dataUpdatedAt} />}</Loaded>
    </Screen>
  );
}
