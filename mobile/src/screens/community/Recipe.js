import { useTranslation } from 'react-i18next';
import { Card, Column, Figures, Text } from '../../components/ui';

export function Recipe({ recipe }) {
  const { t } = useTranslation();
  const figure = (name, value) => ({ value, label: t(`post.recipe.${name}`) });
  return (
    <>
      <Figures
        figures={[
          figure('batchSizeL', recipe.batchSizeL),
          ...['originalGravity', 'finalGravity'].map((name) => figure(name, recipe[name].toFixed(3))),
        ]}
      />
      <Card>
        {['style', 'malts', 'hops', 'yeast', 'steps'].map((name) => (
          <Column key={name} gap={0}>
            <Text type="label" tone="amberText">
              {t(`post.recipe.${name}`)}
            </Text>
            <Text selectable>{recipe[name]}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
