import { STORES } from '@hopward/common/schemas/shop';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Menu, MenuRow, Notice, PagedList, Screen, Segments, Toolbar } from '../../components/ui';
import { useMe } from '../account/queries';
import { CartButton } from './CartButton';
import { ProductRow } from './ProductRow';
import { productsQuery } from './queries';

function Store({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me } = useMe();
  const query = useInfiniteQuery(productsQuery(store));
  // The server decides, so a membership granted or revoked a moment ago counts.
  if (query.error?.code === 'members_only')
    return <Notice icon="lock-closed" title={t('shop.locked')} body={t('shop.lockedBody')} />;

  const headers = {
    import: (
      <Menu>
        <MenuRow
          icon="flask-outline"
          title={t('tasting.all')}
          detail={t('tasting.pitch')}
          onPress={() => navigation.navigate('Tastings')}
        />
      </Menu>
    ),
    points: me && <Banner icon="sparkles-outline" text={t('shop.balance', { points: me.points })} />,
    members: <Banner icon="ribbon-outline" text={t('shop.membersNote')} />,
  };
  return (
    <PagedList
      query={query}
      header={headers[store]}
      render={(product) => <ProductRow product={product} />}
      empty={<Notice icon="storefront-outline" title={t('shop.none')} body={t('shop.noneBody')} />}
    />
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  const [store, setStore] = useState('import');
  return (
    <Screen title={t('kit.tabs.Shop')} actions={<CartButton />}>
      <Toolbar>
        <Segments options={STORES} titleOf={(each) => t(`shop.stores.${each}`)} value={store} onChange={setStore} />
      </Toolbar>
      <Store key={store} store={store} />
    </Screen>
  );
}
