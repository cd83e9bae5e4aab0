import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../spacing';

// Runs to the screen's edges, so that a cut-off chip shows there are more.
const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md, flexGrow: 0 },
  chips: { paddingHorizontal: spacing.md, gap: 6 },
});

export default function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
