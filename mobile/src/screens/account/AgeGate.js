import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, Mark, Page, Text } from '../../components/ui';
import { usePreferences } from '../../state/preferences';
import { themed } from '../../theme';

export function AgeGate() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [underAge, setUnderAge] = useState(false);
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page>
        <Column style={styles.brand}>
          <Mark side={128} />
          <Text type="title" role="heading" style={styles.name}>
            Hopward 寻麦
          </Text>
          <Text tone="soft" centred>
            {t('account.tagline')}
          </Text>
        </Column>
        <Text type="heading" centred accessibilityLiveRegion="polite">
          {t(underAge ? 'account.underAge' : 'account.ageQuestion')}
        </Text>
        <Column>
          {!underAge && <Button title={t('account.ofAge')} onPress={() => usePreferences.setState({ ofAge: true })} />}
          <Button
            kind="secondary"
            title={t(underAge ? 'kit.back' : 'account.notOfAge')}
            onPress={() => setUnderAge(!underAge)}
          />
        </Column>
        <Text type="note" tone="soft" centred>
          {t('account.responsibly')}
        </Text>
      </Page>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  name: { marginTop: 12 },
}));
