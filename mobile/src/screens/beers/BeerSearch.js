import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { BeerRow } from '../../components/beers/BeerRow';
import { Chip, ChipRail, Choices, Loaded, Notice, openSheet, PagedList, SearchBox, Toolbar } from '../../components/ui';
import { beersQuery, stylesQuery } from './queries';

const STRENGTHS = {
  '< 4%': { abvMax: 3.99 },
  '4–6%': { abvMin: 4, abvMax: 6 },
  '6–8%': { abvMin: 6, abvMax: 8 },
  '> 8%': { abvMin: 8.01 },
};

const Styles = (choice) => (
  <Loaded query={useQuery(stylesQuery)}>{({ items }) => <Choices options={[null, ...items]} {...choice} />}</Loaded>
);

/** The search box, its filters and its results. A row opens its beer, unless there is an `onPick`. */
export function BeerSearch({ onPick, emptyAction }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [style, setStyle] = useState(null);
  const [strength, setStrength] = useState(null);
  const [q] = useDebounce(typed.trim(), 250);
  const query = useInfiniteQuery(beersQuery({ q, style, ...STRENGTHS[strength] }));

  const titleOf = (option) => option ?? t('beer.any');
  const askStyle = () => openSheet(t('beer.style'), <Styles titleOf={titleOf} value={style} onChange={setStyle} />);
  const askStrength = () =>
    openSheet(
      t('beer.abv'),
      <Choices options={[null, ...Object.keys(STRENGTHS)]} titleOf={titleOf} value={strength} onChange={setStrength} />,
    );

  return (
    <>
      <Toolbar>
        <SearchBox autoFocus label={t('beer.searchFor')} value={typed} onChange={setTyped} />
        <ChipRail>
          <Chip opens title={style ?? t('beer.style')} selected={Boolean(style)} onPress={askStyle} />
          <Chip opens title={strength ?? t('beer.abv')} selected={Boolean(strength)} onPress={askStrength} />
        </ChipRail>
      </Toolbar>
      <PagedList
        query={query}
        render={(beer) => <BeerRow beer={beer} onPress={onPick && (() => onPick(beer))} />}
        empty={<Notice icon="search" title={t('beer.noneFound')} body={t('beer.noneFoundBody')} action={emptyAction} />}
      />
    </>
  );
}
