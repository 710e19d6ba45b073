import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Page, Screen } from '../../components/ui';

/** Says why, before the system asks. */
export function LocationReason({ searching, onLocate, onPickCity }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('kit.appName')}>
      <Page>
        <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Notice icon="navigate" title={t('map.reasonTitle')} body={t('map.reasonBody')} />
        </Column>
        <Column>
          <Button
            icon="locate"
            title={t(searching ? 'map.locate.searching' : 'map.locate.off')}
            busy={searching}
            onPress={onLocate}
          />
          <Button kind="secondary" title={t('map.pickCity')} onPress={onPickCity} />
        </Column>
      </Page>
    </Screen>
  );
}
