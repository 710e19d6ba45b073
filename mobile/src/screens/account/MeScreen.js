import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Column,
  Icon,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Page,
  Row,
  Screen,
  SignInNotice,
  Tag,
  Text,
} from '../../components/ui';
import { useUserId } from '../../state/session';
import { Balance } from './PointsScreen';
import { useMe } from './queries';

const MINE = {
  Points: 'sparkles-outline',
  Lists: 'bookmark-outline',
  MyReviews: 'create-outline',
  Friends: 'people-outline',
  Orders: 'receipt-outline',
  MyTastings: 'flask-outline',
  Addresses: 'home-outline',
};

function Account({ me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Card onPress={() => navigation.navigate('Profile')}>
        <Row gap={14}>
          <Avatar person={me} side={60} />
          <Column gap={2} fill>
            <Text type="heading">{me.nickname}</Text>
            <Row wrap>
              {me.isMember && <Tag kind="amber" icon="ribbon" title={t('account.member')} />}
              <Text type="note" tone="soft">
                {t('account.editProfile')}
              </Text>
            </Row>
          </Column>
          <Icon name="chevron-forward" size={16} tone="soft" />
        </Row>
      </Card>
      <Balance me={me} />
      <Menu>
        {Object.entries(MINE).map(([screen, icon]) => (
          <MenuRow
            key={screen}
            icon={icon}
            title={t(`account.mine.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Menu>
    </Page>
  );
}

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen
      title={t('kit.tabs.Me')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {useUserId() ? <Loaded query={me}>{(data) => <Account me={data} />}</Loaded> : <SignInNotice />}
    </Screen>
  );
}
