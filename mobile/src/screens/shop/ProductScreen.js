import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BeerRow } from '../../components/beers/BeerRow';
import { Banner, Button, Column, Loaded, Page, Row, Screen, Text, toast } from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { writePrice } from '../../lib/prices';
import { useCapabilities, useMe } from '../account/queries';
import { CartButton } from './CartButton';
import { Availability, ProductPicture } from './ProductRow';
import { productQuery, setInCart, useCartItems } from './queries';
import { Stepper } from './Stepper';

function Purchase({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payments } = useCapabilities();
  const me = useMe();
  const inCart = useCartItems().find(({ id }) => id === product.id)?.qty ?? 0;
  const [qty, setQty] = useState(1);
  const forPoints = product.store === 'points';

  async function redeem() {
    const { data } = await me.refetch({ throwOnError: true });
    if (data.points < product.pointsCost * qty) toast(t('shop.notEnoughPoints'), 'danger');
    else navigation.navigate('Checkout', { productId: product.id, qty });
  }
  const add = () => setInCart(product.id, inCart + qty).then(() => toast(t('shop.added')));
  const [buy, busy] = useWrite(forPoints ? redeem : add);

  if (!forPoints && payments === false)
    return <Banner icon="information-circle-outline" text={t('shop.paymentsOff')} />;
  if (product.stock === 0) return <Banner icon="information-circle-outline" text={t('shop.soldOutBody')} />;
  return (
    <Row gap={12}>
      <Stepper product={product} value={qty} onChange={setQty} />
      <Button title={t(forPoints ? 'shop.redeem' : 'shop.add')} busy={busy} onPress={buy} style={{ flex: 1 }} />
    </Row>
  );
}

export function ProductScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.product')} actions={<CartButton />}>
      <Loaded query={useQuery(productQuery(route.params.id))}>
        {(product) => (
          <Page footer={<Purchase product={product} />}>
            <Column style={{ alignItems: 'center' }}>
              <ProductPicture product={product} side={200} />
            </Column>
            <Column gap={4}>
              <Text type="heading" role="heading" aria-level={2}>
                {product.title}
              </Text>
              <Row wrap>
                <Text type="title" tone="amberText">
                  {writePrice(product.priceFen, product.pointsCost)}
                </Text>
                <Availability product={product} />
              </Row>
            </Column>
            {product.description && <Text>{product.description}</Text>}
            {product.beer && <BeerRow beer={product.beer} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
