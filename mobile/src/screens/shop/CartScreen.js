import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Page, Screen } from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { writeTotal } from '../../lib/prices';
import { ProductRow } from './ProductRow';
import { cartQuery, setInCart } from './queries';
import { Stepper } from './Stepper';

export function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const [change] = useWrite(setInCart);
  const browse = { title: t('shop.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }) };

  function cart({ items }) {
    if (items.length === 0) return <Notice icon="cart-outline" title={t('shop.emptyCart')} action={browse} />;
    return (
      <Page
        footer={
          <Button
            title={`${t('shop.checkout')} · ${writeTotal(items)}`}
            onPress={() => navigation.navigate('Checkout')}
          />
        }
      >
        {items.map((item) => (
          <ProductRow key={item.id} product={item}>
            <Stepper removable product={item} value={item.qty} onChange={(qty) => change(item.id, qty)} />
          </ProductRow>
        ))}
      </Page>
    );
  }

  return (
    <Screen title={t('shop.cart')}>
      <Loaded query={useQuery(cartQuery)}>{cart}</Loaded>
    </Screen>
  );
}
