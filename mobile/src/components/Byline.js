import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../hooks/useNow';
import { writeAge } from '../lib/dates';
import { TARGET } from '../theme';
import { Avatar, Column, Row, Text } from './ui';

/** Who wrote something, and when. */
export function Byline({ author, at }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Row style={styles.byline}>
      <Avatar person={author} side={36} />
      <Column gap={0} fill>
        <Text type="label" lines={1}>
          {author.deleted ? t('account.deletedUser') : author.nickname}
        </Text>
        <Text type="small" tone="soft">
          {writeAge(at, now)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TARGET },
});
