import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Page, Screen, toast } from '../../components/ui';
import { showFailure, useWrite } from '../../hooks/useWrite';
import { writePrice, writeTotal } from '../../lib/prices';
import { AddressChoice, useAddressChoice } from '../addresses/AddressChoice';
import { Bill } from './Bill';
import { cartQuery, payOrder, placeOrder, productQuery } from './queries';

function Checkout({ lines: current }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useAddressChoice();
  // One key and one set of lines for the whole visit: a retry after a timeout, when the cart is already empty, finds its order.
  const [{ key, lines }] = useState(() => ({ key: randomUUID(), lines: current }));
  const total = writeTotal(lines);

  const [place, busy] = useWrite(async () => {
    if (!address.value) return toast(t('address.needed'), 'danger');
    const order = await placeOrder(
      { items: lines.map(({ id, qty }) => ({ productId: id, qty })), addressId: address.value },
      key,
    );
    if (order.status === 'pending_payment') {
      if (writePrice(order.totalFen) === total) await payOrder(order.id).catch(showFailure);
      else toast(t('shop.priceChanged'), 'danger');
    }
    navigation.replace('Order', { id: order.id });
  });

  if (lines.length === 0) return <Notice icon="cart-outline" title={t('shop.emptyCart')} />;
  return (
    <Page footer={<Button title={t('shop.pay', { total })} busy={busy} onPress={place} />}>
      <AddressChoice {...address} />
      <Bill lines={lines} />
    </Page>
  );
}

/** Checks out the cart or, given a `productId` and `qty`, that product alone. */
export function CheckoutScreen({ route }) {
  const { t } = useTranslation();
  const { productId, qty = 1 } = route.params ?? {};
  return (
    <Screen title={t('shop.checkout')}>
      <Loaded query={useQuery(productId ? productQuery(productId) : cartQuery)}>
        {(data) => <Checkout lines={data.items ?? [{ ...data, qty: Number(qty) }]} />}
      </Loaded>
    </Screen>
  );
}
