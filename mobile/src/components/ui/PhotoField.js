import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf, photoAddress } from '../../api';
import { usePhotos } from '../../hooks/usePhotos';
import { useWrite } from '../../hooks/useWrite';
import { RADIUS, TARGET, themed } from '../../theme';
import { Field } from './Fields';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SIDE = 90;

function Tile({ photo, number, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image
        source={photo.picked?.uri ?? photoAddress(photo.url, 'small')}
        accessibilityLabel=""
        style={styles.image}
      />
      {!photo.url && !photo.failure && (
        <View role="progressbar" aria-label={t('kit.uploading')} style={styles.track}>
          <View style={[styles.progress, { width: `${Math.max(8, photo.progress * 100)}%` }]} />
        </View>
      )}
      {photo.failure && (
        <Tappable label={t('kit.retryPhoto', { number })} onPress={onRetry} style={styles.retry}>
          <Icon name="refresh" size={16} tone="danger" />
          <Text type="small" tone="danger">
            {t('kit.retry')}
          </Text>
        </Tappable>
      )}
      <Tappable label={t('kit.removePhoto', { number })} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} tone="onShade" />
        </View>
      </Tappable>
    </View>
  );
}

/** Its value is a list of URLs. A photo that is not uploaded yet stands in it as '', which no schema takes. */
export function PhotoField({ label, max, value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pick, upload } = usePhotos();
  const [photos, setPhotos] = useState(() => value.filter(Boolean).map((url) => ({ key: url, url })));

  const urls = JSON.stringify(photos.map((photo) => photo.url ?? ''));
  const report = useEffectEvent(() => urls !== JSON.stringify(value) && onChange(JSON.parse(urls)));
  useEffect(() => {
    report();
  }, [urls]);

  function send({ key, picked }) {
    const change = (facts) =>
      setPhotos((all) => all.map((photo) => (photo.key === key ? { ...photo, ...facts } : photo)));
    change({ progress: 0, failure: null });
    upload(picked, { onProgress: (progress) => change({ progress }) }).then(
      (url) => change({ url }),
      (cause) => change({ failure: cause.fields?.file ?? messageOf(cause) }),
    );
  }

  const [add] = useWrite(async () => {
    const added = (await pick(max - photos.length)).map((picked) => ({ key: randomUUID(), picked }));
    setPhotos((all) => [...all, ...added]);
    added.forEach(send);
  });
  const remove = ({ key }) => setPhotos((all) => all.filter((photo) => photo.key !== key));

  return (
    <Field label={label} error={photos.find((photo) => photo.failure)?.failure ?? error}>
      <Row wrap>
        {photos.map((photo, i) => (
          <Tile
            key={photo.key}
            photo={photo}
            number={i + 1}
            onRetry={() => send(photo)}
            onRemove={() => remove(photo)}
          />
        ))}
        {photos.length < max && (
          <Tappable onPress={add} style={[styles.tile, styles.add]}>
            <Icon name="camera-outline" size={24} tone="amberText" />
            <Text type="small" tone="amberText" centred>
              {t('kit.addPhoto')}
            </Text>
          </Tappable>
        )}
      </Row>
    </Field>
  );
}

/** A PhotoField whose value is one URL, or null. */
export const OnePhotoField = ({ value, onChange, ...rest }) => (
  <PhotoField max={1} value={value === null ? [] : [value]} onChange={([url]) => onChange(url ?? null)} {...rest} />
);

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themed((colours) => ({
  tile: { width: SIDE, height: SIDE, borderRadius: RADIUS.medium, overflow: 'hidden', backgroundColor: colours.well },
  image: { flex: 1 },
  add: { ...centred, gap: 2, borderWidth: 1, borderStyle: 'dashed', borderColor: colours.outline },
  track: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.card,
  },
  progress: { height: 6, borderRadius: 3, backgroundColor: colours.hop },
  retry: {
    ...centred,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: TARGET,
    backgroundColor: colours.dangerWash,
  },
  remove: { position: 'absolute', top: 0, right: 0, width: TARGET, height: TARGET, alignItems: 'flex-end', padding: 4 },
  cross: { padding: 3, borderRadius: RADIUS.round, backgroundColor: colours.shade },
}));
