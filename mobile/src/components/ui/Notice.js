import { View } from 'react-native';
import { RADIUS, themed } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** What stands in for content that is empty or failed: what happened, and the next step. `action` is a Button's props. */
export function Notice({ icon, title, body, action, children }) {
  const styles = useStyles();
  return (
    <Column gap={10} style={styles.notice}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} tone="amberText" />
      </View>
      <Text type="heading" centred>
        {title}
      </Text>
      {body && (
        <Text tone="soft" centred>
          {body}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

/** A quiet line about the content below it. */
export function Banner({ icon, text, action, role = 'status' }) {
  const styles = useStyles();
  return (
    <Row role={role} style={styles.banner}>
      <Icon name={icon} size={16} tone="amberText" />
      <Text type="note" tone="amberText" fill style={styles.bannerText}>
        {text}
      </Text>
      {action && <Button kind="quiet" {...action} />}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  notice: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 36 },
  badge: { padding: 18, marginBottom: 4, borderRadius: RADIUS.large, backgroundColor: colours.amberWash },
  action: { marginTop: 8 },
  banner: { paddingHorizontal: 12, borderRadius: RADIUS.medium, backgroundColor: colours.amberWash },
  bannerText: { paddingVertical: 9 },
}));
