import { totalOf } from '@hopward/common/money';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPassing } from '../../api';
import { Button, Loaded, Notice, Page, Screen, toast } from '../../components/ui';
import { showFailure, useWrite } from '../../hooks/useWrite';
import { writeTotal } from '../../lib/prices';
import { AddressChoice, hasAddress, useAddressChoice } from '../addresses/AddressChoice';
import { Bill } from './Bill';
import { cartQuery, payOrder, placeOrder, productQuery } from './queries';

function Checkout({ lines: current }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useAddressChoice();
  const [key] = useState(randomUUID);
  // The lines hold still while an attempt is unanswered: its retry, when the cart is already empty, must find the same order.
  const [sent, setSent] = useState(null);
  const lines = sent ?? current;
  const total = writeTotal(lines);

  const [place, busy] = useWrite(async () => {
    if (!hasAddress(address)) return;
    setSent(lines);
    const request = {
      items: lines.map(({ id, qty }) => ({ productId: id, qty })),
      addressId: address.value,
      totalPoints: totalOf(lines, 'pointsCost'),
    };
    const order = await placeOrder(request, key).catch((error) => {
      if (!isPassing(error)) setSent(null);
      throw error;
    });
    if (order.status === 'pending_payment') {
      if (order.totalFen === totalOf(lines, 'priceFen')) await payOrder(order.id).catch(showFailure);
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
