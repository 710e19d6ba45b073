import { i18n } from '../../i18n';
import { Button } from './Button';
import { closeSheet, openSheet } from './Sheet';
import { Text } from './Text';

/** Asks before something that cannot be undone, and calls `proceed` on a yes. */
export function askFirst({ title, body, action, kind = 'danger', cancel = i18n.t('kit.cancel') }, proceed) {
  function agree() {
    closeSheet();
    proceed();
  }
  openSheet(
    title,
    <>
      {body && <Text tone="soft">{body}</Text>}
      <Button kind={kind} title={action} onPress={agree} />
      <Button kind="secondary" title={cancel} onPress={closeSheet} />
    </>,
  );
}
