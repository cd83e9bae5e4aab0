import { countOf } from '@bagwright/discs';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppMark from '../../components/app/AppMark';
import BackHeader from '../../components/app/BackHeader';
import { APP_VERSION } from '../../config/environment';
import { Card, Screen, ScreenScroll, SwitchRow, Text, layout } from '../../design-system';
import { selectSnapshot } from '../../store/catalog/catalogSelectors';
import { selectSettings, usageStatsToggled } from '../../store/settingsSlice';

const dateOf = (time) => (
  new Date(time).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' })
);

function Fact({ label, value }) {
  return (
    <View accessible style={layout.wrap}>
      <Text tone="muted" style={layout.grow}>{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}

export default function AboutScreen() {
  const dispatch = useDispatch();
  const snapshot = useSelector(selectSnapshot);
  const { usageStatsEnabled, catalogCheckedAt } = useSelector(selectSettings);

  return (
    <Screen>
      <BackHeader title="About" />
      <ScreenScroll>
        <View style={[layout.page, layout.center, layout.tight]}>
          <AppMark size={64} />
          <Text variant="display">Bagwright</Text>
          <Text tone="muted" style={layout.centerText}>
            {`Disc Golf Bag Builder · ${APP_VERSION}`}
          </Text>
        </View>
        <Card>
          <Text variant="heading" role="heading">Catalog</Text>
          {snapshot ? (
            <>
              <Fact label="Version" value={snapshot.version} />
              <Fact label="Last refresh" value={dateOf(catalogCheckedAt ?? snapshot.fetchedAt)} />
              <Fact
                label="Size"
                value={`${countOf(snapshot.molds.length, 'mold')}, ${countOf(snapshot.brands.length, 'brand')}`}
              />
            </>
          ) : <Text tone="muted">Not downloaded yet.</Text>}
        </Card>
        <Card>
          <SwitchRow
            label="Anonymous usage statistics"
            description="Counts searches, added discs, Buy taps and Gap Report views. It never says who you are, what you searched for or what you carry."
            value={usageStatsEnabled}
            onValueChange={(value) => dispatch(usageStatsToggled(value))}
          />
        </Card>
        <Card>
          <Text variant="heading" role="heading">Your bags</Text>
          <Text tone="muted">
            They are stored on this phone only, with no account. Deleting the app deletes them.
          </Text>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
