import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ItemCard, Notice, PagedList, Screen, Tag } from '../../components/ui';
import { writeMoment } from '../../lib/dates';
import { writePrice } from '../../lib/prices';
import { ordersQuery } from './queries';

const KINDS = { pending_payment: 'amber', paid: 'hop', shipped: 'hop' };

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.mine.Orders')}>
      <PagedList
        query={useInfiniteQuery(ordersQuery)}
        empty={
          <Notice
            icon="receipt-outline"
            title={t('shop.noOrders')}
            action={{ title: t('shop.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }) }}
          />
        }
        render={({ id, items, status, totalFen, totalPoints, createdAt }) => (
          <ItemCard
            title={items.map(({ title }) => title).join(', ')}
            detail={writeMoment(createdAt)}
            onPress={() => navigation.navigate('Order', { id })}
          >
            <Tag kind={KINDS[status]} title={t(`shop.statuses.${status}`)} />
            <Tag title={writePrice(totalFen, totalPoints)} />
          </ItemCard>
        )}
      />
    </Screen>
  );
}
