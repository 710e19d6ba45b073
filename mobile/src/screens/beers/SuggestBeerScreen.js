import { beerSuggestion } from '@hopward/common/schemas/beer';
import { useTranslation } from 'react-i18next';
import { Button, OnePhotoField, Page, Screen, Text, TextField } from '../../components/ui';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { suggestBeer } from './queries';

export function SuggestBeerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: beerSuggestion,
    initialValues: { name: '', brewery: '', photoUrl: null, ...route.params },
    save: suggestBeer,
    leave: ({ id }) => navigation.replace('Beer', { id }),
  });
  useDraftGuard(form);

  return (
    <Screen title={t('beer.suggest')}>
      <Page footer={<Button title={t('beer.confirm')} busy={form.isSubmitting} onPress={form.submit} />}>
        <Text tone="soft">{t('beer.suggestBody', { barcode: form.values.barcode })}</Text>
        <TextField label={t('beer.name')} {...form.field('name')} />
        <TextField label={t('beer.brewery')} {...form.field('brewery')} />
        <OnePhotoField label={t('beer.photo')} {...form.field('photoUrl')} />
      </Page>
    </Screen>
  );
}
