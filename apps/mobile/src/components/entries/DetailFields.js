import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Tag, Text, TextField, layout } from '../../design-system';
import { selectPlasticSuggestions } from '../../store/catalog/catalogSelectors';
import Suggestions from './Suggestions';

const styles = StyleSheet.create({ notes: { maxHeight: 140, textAlignVertical: 'top' } });

export default function DetailFields({ form, moldId, brand }) {
  const plastics = useSelector((state) => selectPlasticSuggestions(state, moldId, brand));

  return (
    <>
      <View style={layout.columns}>
        <TextField label="Color" style={layout.fill} {...form.field('color')} />
        <TextField
          label="Weight"
          hint="grams"
          inputMode="numeric"
          style={layout.fill}
          {...form.field('weightGrams')}
        />
      </View>
      <TextField label="Plastic" autoCapitalize="words" {...form.field('plastic')} />
      <Suggestions
        names={plastics}
        text={form.values.plastic}
        onPick={(plastic) => form.change({ plastic })}
      />
      <TextField
        label="Notes"
        placeholder="Optional"
        multiline
        autoCorrect
        inputStyle={styles.notes}
        {...form.field('notes')}
      />
      <View accessible role="button" aria-disabled aria-label="Photo, Coming soon" style={layout.row}>
        <Icon name="camera-outline" tone="muted" />
        <Text tone="muted">Photo</Text>
        <Tag label="Coming soon" />
      </View>
    </>
  );
}
