import { lengthOf } from '@hopward/common/fields';
import { REVIEW_LIMITS } from '@hopward/common/schemas/review';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { Banner, Button, Card, Loaded, Page, PhotoField, Screen, Text, TextField, toast } from '../ui';
import { ScoreField } from './ScoreField';

const valuesOf = (review, aspects) => ({
  ...Object.fromEntries(aspects.map((aspect) => [aspect, review?.[aspect] ?? 0])),
  text: review?.text ?? '',
  photoUrls: review?.photoUrls ?? [],
});

function ReviewForm({ subject: { name, myReview }, aspects, schema, save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema,
    initialValues: valuesOf(myReview, aspects),
    async save(review) {
      const points = await save(review);
      toast(points ? t('review.savedWithPoints', { points }) : t('review.saved'));
    },
    leave: navigation.goBack,
  });
  useDraftGuard(form);

  // The user's earlier review can arrive late, as after signing in. It fills the form unless that would cost a draft.
  const adopt = useEffectEvent(
    () => myReview && !form.dirty && form.resetForm({ values: valuesOf(myReview, aspects) }),
  );
  useEffect(() => {
    adopt();
  }, [myReview]);

  return (
    <Page footer={<Button title={t('kit.save')} busy={form.isSubmitting} onPress={form.submit} />}>
      <Text type="strong">{name}</Text>
      {myReview && <Banner icon="create-outline" text={t('review.replaces')} />}
      <Card style={{ gap: 0, paddingVertical: 6, paddingRight: 2 }}>
        {aspects.map((aspect) => (
          <ScoreField key={aspect} label={t(`review.aspects.${aspect}`)} {...form.field(aspect)} />
        ))}
      </Card>
      <TextField
        multiline
        label={t('review.text')}
        hint={`${lengthOf(form.values.text)} / ${REVIEW_LIMITS.text}`}
        {...form.field('text')}
      />
      <PhotoField
        key={form.initialValues.photoUrls.join()}
        label={t('kit.photos')}
        max={REVIEW_LIMITS.photos}
        {...form.field('photoUrls')}
      />
    </Page>
  );
}

/** The editor for a review of a venue or a beer. `save` may give the points that the review earned. */
export function ReviewEditor({ subjectQuery, ...rest }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('review.yours')}>
      <Loaded query={useQuery(subjectQuery)}>{(subject) => <ReviewForm subject={subject} {...rest} />}</Loaded>
    </Screen>
  );
}
