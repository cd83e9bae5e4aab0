import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createBag, launch, press, type, wait } from './support/app';
import { createPhone } from './support/phone';

const search = (text) => type('Search molds or brands', text);
const rows = () => screen.queryAllByLabelText(/^Add [A-Z]/).map((add) => add.props.accessibilityLabel.slice(4));
const banner = () => screen.queryByText('Offline – searching saved catalog');

let phone;
beforeEach(() => { phone = createPhone(); });

async function launchShowing(text) {
  await launch(phone);
  search(text);
  await wait(350);
}

test('typing makes one search and one usage event, 300 ms after the last key', async () => {
  await launch(phone);
  const asked = jest.spyOn(phone.catalog, 'search');
  for (const text of ['z', 'zo', 'zone']) {
    search(text);
    await wait(299);
  }
  expect(asked).not.toHaveBeenCalled();
  await wait(1);
  search('zone ');
  await wait(1000);
  expect(asked.mock.calls.map(([{ q }]) => q)).toEqual(['zone']);
  expect(phone.catalog.events.map(({ event }) => event)).toEqual(['search']);
});

test('a slow search keeps its rows for 3 s, then falls back, and later ones do not wait', async () => {
  await launchShowing('zone');
  phone.catalog.delayMs = 4000;
  search('wraith');
  await wait(300 + 2999);
  expect([rows(), banner()]).toEqual([['Discraft Zone'], null]);
  await wait(1);
  expect(rows()).toEqual(['Innova Wraith']);
  await wait(2000);
  expect(banner()).toBeOnTheScreen();

  search('envy');
  await wait(300);
  expect(rows()).toEqual(['Axiom Envy']);
});

test.each([
  ['fails', () => Promise.reject(new Error('Network request failed'))],
  ['answers nonsense', async () => ({ molds: [null] })],
])('a search that %s falls back at once, until the next success', async (_, answer) => {
  await launch(phone);
  jest.spyOn(phone.catalog, 'search').mockImplementationOnce(answer);
  search('discraft');
  await wait(300);
  expect(rows()).toEqual(['Discraft Buzzz', 'Discraft Zone']);
  expect(banner()).toBeOnTheScreen();

  search('envy');
  await wait(300);
  expect([rows(), banner()]).toEqual([['Axiom Envy'], null]);
});

test('a late reply never replaces a newer one', async () => {
  await launch(phone);
  phone.catalog.delayMs = 2000;
  search('wraith');
  await wait(300);
  phone.catalog.delayMs = 0;
  search('envy');
  await wait(5000);
  expect([rows(), banner()]).toEqual([['Axiom Envy'], null]);
});

test('a first launch with no network asks for a connection while Bags still work', async () => {
  phone.catalog.failing = true;
  await launchShowing('envy');
  expect(screen.getByText('Catalog needs a connection for first download')).toBeOnTheScreen();
  await createBag('Tournament');
  expect(screen.getByLabelText('Tournament, 0 discs')).toBeOnTheScreen();

  phone.catalog.failing = false;
  await press('Search', 'tab');
  await press('Retry');
  expect(rows()).toEqual(['Axiom Envy']);
  expect(phone.catalog.events).toEqual([]);
});

test('a return to the foreground a day later downloads a newer catalog', async () => {
  AppState.addEventListener.mockClear();
  await launch(phone);
  phone.catalog.version = 2;
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active'));
  await wait();
  expect(JSON.parse(phone.disk.snapshot).version).toBe(2);
});

test('a mold found online, newer than the snapshot, shows its brand and is not tagged', async () => {
  await launch(phone);
  const { catalog } = phone;
  catalog.version = 2;
  catalog.brands = [...catalog.brands, { id: 'new', name: 'Aardvark', active: true }];
  catalog.molds = [...catalog.molds, { ...catalog.molds[0], id: 'snout', brandId: 'new', name: 'Snout' }];
  catalog.getSnapshot = () => Promise.reject(new Error('Network request failed'));

  await createBag('Tournament');
  await press('Search', 'tab');
  search('snout');
  await wait(300);
  await press('Add Aardvark Snout');
  await press('Save to Tournament');
  await press('Bags', 'tab');
  await press('Tournament, 1 disc');
  expect(screen.getByTestId('entry-row')).toHaveTextContent(/Snout\s+Aardvark/);
  expect(screen.queryByText('discontinued')).toBeNull();
});
