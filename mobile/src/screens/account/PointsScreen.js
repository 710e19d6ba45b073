import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Figures, ItemCard, Notice, PagedList, Screen, Text } from '../../components/ui';
import { writeMoment } from '../../lib/dates';
import { ledgerQuery, useMe } from './queries';

export function Balance({ me }) {
  const { t } = useTranslation();
  return (
    <Figures
      figures={[
        { value: me.points, label: t('account.mine.Points') },
        { value: me.streak, label: t('account.streak') },
      ]}
    />
  );
}

export function PointsScreen() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  return (
    <Screen title={t('account.mine.Points')}>
      <PagedList
        query={useInfiniteQuery(ledgerQuery)}
        header={me && <Balance me={me} />}
        empty={<Notice icon="sparkles-outline" title={t('account.noPoints')} body={t('account.noPointsBody')} />}
        render={({ reason, delta, createdAt }) => (
          <ItemCard
            title={t(`account.reasons.${reason}`)}
            detail={writeMoment(createdAt)}
            trailing={
              <Text type="heading" tone={delta > 0 ? 'hop' : 'text'}>
                {delta > 0 ? `+${delta}` : `−${-delta}`}
              </Text>
            }
          />
        )}
      />
    </Screen>
  );
}
