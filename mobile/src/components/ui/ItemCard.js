import { Children } from 'react';
import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

/** A row of a list: a small picture, a name, a line about it, and tags as `children`. */
export const ItemCard = ({ picture, title, detail, trailing, onPress, children }) => (
  <Card onPress={onPress} style={{ padding: 12 }}>
    <Row gap={12}>
      {picture}
      <Column gap={2} fill>
        <Text type="strong" lines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text type="note" tone="soft" lines={2}>
            {detail}
          </Text>
        )}
        {Children.toArray(children).length > 0 && (
          <Row wrap gap={4} style={{ marginTop: 2 }}>
            {children}
          </Row>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} tone="soft" />)}
    </Row>
  </Card>
);
