import { useTranslation } from 'react-i18next';
import { Byline } from '../Byline';
import { Card, PhotoStrip, Row, Tag, Text } from '../ui';

/** `heading` takes the place of the byline; `action` stands beside the scores. */
export function ReviewCard({ review, aspects, heading, action }) {
  const { t } = useTranslation();
  const score = review.overall ?? aspects.reduce((sum, aspect) => sum + review[aspect], 0) / aspects.length;
  return (
    <Card>
      <Row>
        {heading ?? <Byline author={review.author} at={review.createdAt} />}
        {review.tastingId && <Tag title={t('review.tasting')} />}
        <Tag kind="amber" icon="star" title={score.toFixed(1)} />
      </Row>
      {review.text !== '' && <Text selectable>{review.text}</Text>}
      <PhotoStrip urls={review.photoUrls} />
      <Row>
        <Text type="small" tone="soft" fill>
          {aspects
            .filter((aspect) => aspect !== 'overall')
            .map((aspect) => `${t(`review.aspects.${aspect}`)}\u00a0${review[aspect]}`)
            .join(' · ')}
        </Text>
        {action}
      </Row>
    </Card>
  );
}
