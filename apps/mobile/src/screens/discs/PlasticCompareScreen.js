import { PLASTIC_FAMILIES } from '@bagwright/discs';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import CatalogNeeded from '../../components/app/CatalogNeeded';
import { optionsOf } from '../../components/discs/discWords';
import { Card, ChipChoice, EmptyState, Screen, ScreenScroll, Text } from '../../design-system';
import { selectFamilyByBrand, selectSnapshot } from '../../store/catalog/catalogSelectors';

const DESCRIPTIONS = {
  base: 'The cheapest plastics. They grip well and wear in quickly.',
  grip: 'Tacky or soft plastics, made for feel.',
  premium_durable: 'Opaque plastics that keep their flight for a long time.',
  premium_translucent: 'Clear, firm plastics that are the slowest to wear.',
  blend: 'Mixes that sit between the other families.',
  other: 'Special plastics that fit no other family.',
};

export default function PlasticCompareScreen() {
  const [family, setFamily] = useState(PLASTIC_FAMILIES[0]);
  const snapshot = useSelector(selectSnapshot);
  const brands = useSelector((state) => selectFamilyByBrand(state, family));

  return (
    <Screen>
      <BackHeader title="Plastic Compare" />
      <ScreenScroll>
        <ChipChoice
          label="Plastic family"
          options={optionsOf(PLASTIC_FAMILIES)}
          value={family}
          onChange={setFamily}
        />
        <Text tone="muted">{DESCRIPTIONS[family]}</Text>
        {!snapshot && <CatalogNeeded />}
        {snapshot && brands.length === 0 && (
          <EmptyState icon="layers-outline" title="No plastics in this family" message="Pick another." />
        )}
        {brands.map(({ id, name, plastics }) => (
          <Card key={id} accessible testID="brand-plastics">
            <Text variant="heading">{name}</Text>
            <Text>{plastics.join(', ')}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
