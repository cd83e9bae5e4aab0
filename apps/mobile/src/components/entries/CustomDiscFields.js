import { DISC_TYPES, foldText } from '@bagwright/discs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionRow, Card, ChipChoice, Field, TextField, layout } from '../../design-system';
import { DETAIL_FIELDS, customDiscOf, discTextsOf } from '../../hooks/entryFormValues';
import { selectBrandNames } from '../../store/catalog/catalogSelectors';
import { optionsOf } from '../discs/discWords';
import GapPreview from '../gaps/GapPreview';
import DetailFields from './DetailFields';
import FlightField from './FlightField';
import MoldSuggestions from './MoldSuggestions';
import Suggestions from './Suggestions';

const styles = StyleSheet.create({ fold: { paddingVertical: 0 } });

export default function CustomDiscFields({ form, bag, entryId }) {
  const { values } = form;
  const brandNames = useSelector(selectBrandNames);
  // Molds are offered only while the name differs from the one last saved or picked for.
  const [settledName, setSettledName] = useState(entryId ? values.name : '');
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && DETAIL_FIELDS.some((name) => form.errors[name])) setUnfolded(true);

  const startFrom = (mold) => {
    // "destr" is completed; "Old Destroyer" is the player's own name and stays.
    const name = foldText(mold.name).includes(foldText(values.name)) ? mold.name : values.name;
    form.change({ ...discTextsOf(mold), name });
    setSettledName(name);
  };

  return (
    <>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      {values.name !== settledName && <MoldSuggestions name={values.name} onPick={startFrom} />}
      <TextField label="Brand" hint="optional" autoCapitalize="words" {...form.field('brand')} />
      {values.brand.trim() !== '' && !brandNames.includes(values.brand) && (
        <Suggestions
          names={brandNames}
          text={values.brand}
          onPick={(brand) => form.change({ brand })}
        />
      )}
      <Field label="Type">
        <ChipChoice
          label="Type"
          options={optionsOf(DISC_TYPES)}
          value={customDiscOf(values).type}
          onChange={(type) => form.change({ type })}
        />
      </Field>
      <View style={layout.columns}>
        <FlightField form={form} flightKey="speed" />
        <FlightField form={form} flightKey="glide" />
      </View>
      <View style={layout.columns}>
        <FlightField form={form} flightKey="turn" />
        <FlightField form={form} flightKey="fade" />
      </View>
      <GapPreview texts={values} bag={bag} entryId={entryId} />
      <Card style={styles.fold}>
        <ActionRow
          label="Color, plastic, weight, notes"
          aria-expanded={isUnfolded}
          endIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      </Card>
      {isUnfolded && <DetailFields form={form} brand={values.brand} />}
    </>
  );
}
