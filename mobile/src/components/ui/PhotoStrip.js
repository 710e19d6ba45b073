import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Picture } from './Picture';
import { Tappable } from './Tappable';

/** Small photos that open full screen. */
export function PhotoStrip({ urls, side = 76 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (urls.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {urls.map((url, index) => (
        <Tappable
          key={index}
          label={t('kit.photoOf', { number: index + 1, total: urls.length })}
          onPress={() => navigation.navigate('Photos', { urls, index })}
        >
          <Picture url={url} side={side}>
            <Icon name="image-outline" tone="amberText" />
          </Picture>
        </Tappable>
      ))}
    </Row>
  );
}
