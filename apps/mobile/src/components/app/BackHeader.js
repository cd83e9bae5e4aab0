import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton, ScreenHeader, Text, layout, spacing } from '../../design-system';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingBottom: spacing.sm },
});

export default function BackHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <ScreenHeader style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Text variant="title" role="heading" numberOfLines={1} style={layout.fill}>{title}</Text>
      {children}
    </ScreenHeader>
  );
}
