import { Keyboard, View } from 'react-native';

import AppMark from '../components/app/AppMark';
import {
  IconButton, ScreenHeader, Text, Touchable, layout, makeStyles, spacing,
} from '../design-system';

const useStyles = makeStyles((theme) => ({
  title: { paddingLeft: spacing.md, paddingRight: 6 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.md },
  tab: { flex: 1, borderBottomWidth: 3, borderColor: 'transparent' },
  selected: { borderColor: theme.primary },
}));

export default function TopTabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const open = (name) => {
    Keyboard.dismiss();
    navigation.navigate(name);
  };

  return (
    <ScreenHeader>
      <View style={[layout.row, styles.title]}>
        <AppMark size={28} />
        <Text variant="title" role="heading" style={layout.fill}>Bagwright</Text>
        <IconButton icon="information-circle-outline" label="About" onPress={() => open('About')} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              style={[layout.center, styles.tab, selected && styles.selected]}
              onPress={() => open(name)}
            >
              <Text variant="action" tone={selected ? 'primary' : 'muted'} style={layout.centerText}>
                {descriptors[key].options.title ?? name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScreenHeader>
  );
}
