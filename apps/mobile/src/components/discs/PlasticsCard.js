import { memo } from 'react';
import { useSelector } from 'react-redux';

import { Card, Text } from '../../design-system';
import { selectBrandPlastics } from '../../store/catalog/catalogSelectors';

function PlasticsCard({ mold }) {
  const others = useSelector((state) => selectBrandPlastics(state, mold.brandId))
    .filter((name) => !mold.plastics.includes(name));
  const hasOwn = mold.plastics.length > 0;

  return (
    <Card>
      <Text variant="heading" role="heading">Plastics</Text>
      <Text>{hasOwn ? mold.plastics.join(', ') : 'None listed for this mold.'}</Text>
      {others.length > 0 && (
        <Text variant="caption" tone="muted">
          {`${hasOwn ? 'Also from' : 'From'} ${mold.brand}: ${others.join(', ')}`}
        </Text>
      )}
    </Card>
  );
}

export default memo(PlasticsCard);
