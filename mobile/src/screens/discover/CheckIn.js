import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Row, Text, toast } from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { useMe } from '../account/queries';
import { checkIn } from './queries';

export function CheckIn() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const [press, busy] = useWrite(async () => toast(t('discover.checkedIn', await checkIn())));
  const done = me?.checkedInToday;
  return (
    <Card>
      <Row gap={12}>
        <Icon name={done ? 'flame' : 'flame-outline'} size={28} tone="amberText" />
        <Column gap={0} fill>
          <Text type="strong">
            {me?.streak ? t('discover.streak', { days: me.streak }) : t('discover.dailyCheckIn')}
          </Text>
          <Text type="note" tone="soft">
            {me ? t('kit.points', { count: me.points }) : t('discover.checkInBody')}
          </Text>
        </Column>
        <Button
          kind={done ? 'secondary' : 'primary'}
          icon={done ? 'checkmark' : undefined}
          title={t('discover.checkIn')}
          busy={busy}
          onPress={press}
        />
      </Row>
    </Card>
  );
}
