import { useTranslation } from 'react-i18next';
import { Field, IconButton, Row, Text } from '../ui';

export function ScoreField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field error={error}>
      <Row wrap gap={0} style={{ justifyContent: 'space-between' }}>
        <Text style={{ minWidth: 88 }}>{label}</Text>
        <Row gap={0} role="radiogroup" aria-label={label}>
          {[1, 2, 3, 4, 5].map((score) => (
            <IconButton
              key={score}
              role="radio"
              aria-checked={score === value}
              label={`${label}, ${t('review.outOfFive', { score })}`}
              icon={score <= value ? 'star' : 'star-outline'}
              tone={score <= value ? 'amber' : 'outline'}
              onPress={() => onChange(score)}
            />
          ))}
        </Row>
      </Row>
    </Field>
  );
}
