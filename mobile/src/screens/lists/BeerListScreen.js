import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BeerRow } from '../../components/beers/BeerRow';
import {
  askFirst,
  Banner,
  Button,
  Card,
  IconButton,
  List,
  Loaded,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { askToRename } from './NameForm';
import { editList, useLists } from './queue';

function EditableRow({ list, index }) {
  const { t } = useTranslation();
  const { beerId, beer } = list.items[index];
  const named = { name: beer.name };

  function move(step) {
    const beerIds = list.items.map((item) => item.beerId).filter((id) => id !== beerId);
    beerIds.splice(index + step, 0, beerId);
    editList({ kind: 'reorder', id: list.id, beerIds });
  }

  return (
    <Card style={{ paddingVertical: 6, paddingRight: 4 }}>
      <Row gap={0}>
        <Text type="strong" lines={2} fill>
          {beer.name}
        </Text>
        <IconButton icon="arrow-up" label={t('list.moveUp', named)} disabled={index === 0} onPress={() => move(-1)} />
        <IconButton
          icon="arrow-down"
          label={t('list.moveDown', named)}
          disabled={index === list.items.length - 1}
          onPress={() => move(1)}
        />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('kit.remove', named)}
          onPress={() => editList({ kind: 'remove', id: list.id, beerId })}
        />
      </Row>
    </Card>
  );
}

function BeerList({ list, editing, waiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function remove() {
    navigation.goBack();
    editList({ kind: 'delete', id: list.id });
  }

  return (
    <List
      items={list.items}
      keyOf={(item) => item.beerId}
      render={({ beer }, index) => (editing ? <EditableRow list={list} index={index} /> : <BeerRow beer={beer} />)}
      empty={
        <Notice
          icon="beer-outline"
          title={t('list.empty')}
          body={t('list.emptyBody')}
          action={{ title: t('beer.search'), onPress: () => navigation.navigate('Search') }}
        />
      }
      header={
        <>
          {waiting && <Banner icon="cloud-offline-outline" text={t('list.waiting')} />}
          {editing ? (
            <Row>
              <Button kind="secondary" title={t('list.rename')} onPress={() => askToRename(list)} style={{ flex: 1 }} />
              <Button
                kind="danger"
                title={t('list.delete')}
                onPress={() =>
                  askFirst({ title: t('list.deleteTitle', { name: list.name }), action: t('kit.delete') }, remove)
                }
                style={{ flex: 1 }}
              />
            </Row>
          ) : (
            <Text tone="soft">{t('list.items', { count: list.items.length })}</Text>
          )}
        </>
      }
    />
  );
}

export function BeerListScreen({ route }) {
  const { t } = useTranslation();
  const query = useLists();
  const [editing, setEditing] = useState(false);
  const list = query.data?.find(({ id }) => id === route.params.id);
  return (
    <Screen
      title={list?.name ?? t('account.mine.Lists')}
      actions={
        list && (
          <Button kind="quiet" title={t(editing ? 'kit.done' : 'kit.edit')} onPress={() => setEditing(!editing)} />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          list ? (
            <BeerList list={list} editing={editing} waiting={query.waiting} />
          ) : (
            <Notice icon="help-outline" title={t('kit.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
