import { readBarcode } from '@hopward/common/barcode';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Page, Screen, Text, TextField } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { useWrite } from '../../hooks/useWrite';
import { RADIUS, themed } from '../../theme';
import { lookUpBarcode } from './queries';

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, links } = useDevice();
  const isFocused = useIsFocused();
  const [allowed, setAllowed] = useState(null);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();
  const lastSeen = useRef(null);

  useEffect(() => {
    camera.askPermission().then(setAllowed);
    return focusManager.subscribe((focused) => focused && camera.isAllowed().then(setAllowed));
  }, [camera]);

  const [lookUp, busy] = useWrite(
    async (given) => {
      const code = readBarcode(given);
      setError(code ? undefined : t('beer.invalidBarcode'));
      if (!code) return;
      const { beer, suggestion } = await lookUpBarcode(code);
      if (beer) navigation.replace('Beer', { id: beer.id });
      else navigation.replace('SuggestBeer', { ...suggestion, barcode: code });
    },
    { forGuests: true },
  );

  // The camera reports a code many times a second. It lands in the field, so a failed look-up can be tried again.
  function onCode(code) {
    if (code === lastSeen.current) return;
    lastSeen.current = code;
    setTyped(code);
    lookUp(code);
  }

  return (
    <Screen title={t('beer.scan')}>
      <Page footer={<Button title={t('beer.lookUp')} busy={busy} onPress={() => lookUp(typed)} />}>
        {allowed === false ? (
          <Notice
            icon="camera-outline"
            title={t('beer.noCamera')}
            body={t('beer.noCameraBody')}
            action={{ kind: 'secondary', title: t('kit.openSettings'), onPress: links.openSettings }}
          />
        ) : (
          <>
            <View style={styles.viewfinder}>
              {allowed && isFocused && <camera.Scanner onCode={onCode} />}
              <View style={styles.guide} />
            </View>
            <Text tone="soft" centred>
              {t('beer.scanHint')}
            </Text>
          </>
        )}
        <TextField
          label={t('beer.typeCode')}
          inputMode="numeric"
          value={typed}
          onChange={setTyped}
          error={error}
          onSubmitEditing={() => lookUp(typed)}
        />
      </Page>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  viewfinder: {
    height: 280,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS.large,
    overflow: 'hidden',
    backgroundColor: colours.shade,
  },
  guide: {
    position: 'absolute',
    top: 56,
    bottom: 56,
    left: 24,
    right: 24,
    borderWidth: 2,
    borderColor: colours.amber,
    borderRadius: RADIUS.medium,
    pointerEvents: 'none',
  },
}));
