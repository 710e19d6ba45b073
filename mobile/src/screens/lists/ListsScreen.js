import { useTranslation } from 'react-i18next';
import { Banner, Button, Footer, GlyphPicture, ItemCard, List, Loaded, Notice, Screen } from '../../components/ui';
import { askForNewList } from './NameForm';
import { useLists } from './queue';

export function ListsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLists();
  return (
    <Screen title={t('account.mine.Lists')}>
      <Loaded query={query}>
        {(lists) => (
          <>
            <List
              items={lists}
              header={query.waiting && <Banner icon="cloud-offline-outline" text={t('list.waiting')} />}
              empty={<Notice icon="bookmark-outline" title={t('list.none')} body={t('list.noneBody')} />}
              render={({ id, name, items }) => (
                <ItemCard
                  picture={<GlyphPicture icon="bookmark" />}
                  title={name}
                  detail={t('list.items', { count: items.length })}
                  onPress={() => navigation.navigate('BeerList', { id })}
                />
              )}
            />
            <Footer>
              <Button icon="add" title={t('list.new')} onPress={askForNewList} />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
