import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../hooks/useNow';
import { i18n } from '../i18n';
import { writeAge } from '../lib/dates';
import { TARGET } from '../theme';
import { Avatar, Column, Tappable, Text } from './ui';

export const nameOf = (person) => (person.deleted ? i18n.t('account.deletedUser') : person.nickname);

/** Who wrote something, and when. It opens their page. */
export function Byline({ author, at }) {
  const navigation = useNavigation();
  const now = useNow();
  const content = (
    <>
      <Avatar person={author} side={36} />
      <Column gap={0} fill>
        <Text type="label" lines={1}>
          {nameOf(author)}
        </Text>
        <Text type="small" tone="soft">
          {writeAge(at, now)}
        </Text>
      </Column>
    </>
  );
  if (author.deleted) return <View style={styles.byline}>{content}</View>;
  return (
    <Tappable gentle onPress={() => navigation.navigate('Person', { id: author.id })} style={styles.byline}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TARGET },
});
