import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, ChipChoice, Field, layout } from '../../design-system';
import { selectBags } from '../../store/bags/bagSelectors';
import BagNameField from '../bags/BagNameField';

export default function BagPicker({ entry: { form, bag, chooseBag, createFirstBag } }) {
  const bags = useSelector(selectBags);
  if (!bag) {
    return (
      <View style={layout.stack}>
        <BagNameField hint="your first bag" onSubmitEditing={createFirstBag} {...form.field('bagName')} />
        <Button compact kind="soft" label="Create bag" onPress={createFirstBag} />
      </View>
    );
  }
  return (
    <Field label="Bag">
      <ChipChoice label="Bag" options={bags} value={bag.id} onChange={chooseBag} />
    </Field>
  );
}
