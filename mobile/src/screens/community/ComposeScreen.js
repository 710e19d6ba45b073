import { chinaDay, fromChinaLocal } from '@hopward/common/chinaTime';
import { POST_PHOTOS, postOn, TOPICS } from '@hopward/common/schemas/post';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Field, Page, PhotoField, Row, Screen, TextField } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { createPost } from './queries';

const blankPost = () => ({
  id: randomUUID(),
  title: '',
  body: '',
  photoUrls: [],
  meetupAt: fromChinaLocal(`${chinaDay(addDays(Date.now(), 1))}T20:00`),
  meetupPlace: '',
  capacity: '6',
  recipe: {
    style: '',
    batchSizeL: '',
    originalGravity: '',
    finalGravity: '',
    malts: '',
    hops: '',
    yeast: '',
    steps: '',
  },
});

function MeetupFields({ form }) {
  const { t } = useTranslation();
  const { MomentPicker } = useDevice();
  const { value, onChange, error } = form.field('meetupAt');
  return (
    <>
      <Field label={t('post.when')} error={error}>
        <MomentPicker
          label={t('post.when')}
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
        />
      </Field>
      <TextField label={t('post.where')} {...form.field('meetupPlace')} />
      <TextField label={t('post.capacity')} inputMode="numeric" {...form.field('capacity')} />
    </>
  );
}

function RecipeFields({ form }) {
  const { t } = useTranslation();
  const field = (name) => ({ label: t(`post.recipe.${name}`), ...form.field(`recipe.${name}`) });
  return (
    <>
      <Row gap={12}>
        <TextField fill {...field('style')} />
        <TextField fill inputMode="decimal" {...field('batchSizeL')} />
      </Row>
      <Row gap={12}>
        <TextField fill inputMode="decimal" placeholder="1.050" {...field('originalGravity')} />
        <TextField fill inputMode="decimal" placeholder="1.010" {...field('finalGravity')} />
      </Row>
      <TextField multiline {...field('malts')} />
      <TextField multiline {...field('hops')} />
      <TextField {...field('yeast')} />
      <TextField multiline {...field('steps')} />
    </>
  );
}

export function ComposeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [topic, setTopic] = useState(TOPICS.find((each) => each === route.params?.topic) ?? 'general');
  const [initialValues] = useState(blankPost);
  const form = useForm({
    schema: postOn(topic),
    initialValues,
    save: (post) => createPost({ ...post, topic }),
    leave: ({ id }) => navigation.replace('Post', { id }),
  });
  useDraftGuard(form);

  return (
    <Screen title={t('post.new')}>
      <Page footer={<Button title={t('post.publish')} busy={form.isSubmitting} onPress={form.submit} />}>
        <ChoiceField
          label={t('post.topic')}
          options={TOPICS}
          titleOf={(each) => t(`post.topics.${each}`)}
          value={topic}
          onChange={setTopic}
        />
        <TextField label={t('post.headline')} {...form.field('title')} />
        {topic === 'meetup' && <MeetupFields form={form} />}
        <TextField multiline label={t('post.body')} {...form.field('body')} />
        {topic === 'recipe' && <RecipeFields form={form} />}
        <PhotoField label={t('kit.photos')} max={POST_PHOTOS} {...form.field('photoUrls')} />
      </Page>
    </Screen>
  );
}
