import { screen } from '@testing-library/react-native';

import * as bandChart from '../src/components/gaps/BandChart';
import { selectBagDiscs, selectBags } from '../src/store/bags/bagSelectors';
import { createBag as createBagAction } from '../src/store/bags/bagThunks';
import migrations from '../src/store/persistence/migrations';
import { createBag, launch, press, wait } from './support/app';
import { FORMAT_1, createPhone, launchStore, pass } from './support/phone';

const released = migrations.length;
afterEach(() => { migrations.length = released; });

const edited = (edit) => {
  const stored = JSON.parse(FORMAT_1);
  edit(stored.inventory, stored);
  return JSON.stringify(stored);
};
const storedNames = ({ disk }) => JSON.parse(disk.bags).inventory.bags.map((bag) => bag.name);

async function expectBagsToOpen() {
  await press('Bags', 'tab');
  expect(screen.getByLabelText('Tournament, 2 discs')).toBeOnTheScreen();
}

async function expectHeldBack(phone, title) {
  await wait(60_000);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(phone.storage.setItem).not.toHaveBeenCalled();
}

function onNextBagsRead({ storage }, answer) {
  const read = storage.getItem.getMockImplementation();
  storage.getItem.mockImplementation((key) => {
    if (key !== 'bags') return read(key);
    storage.getItem.mockImplementation(read);
    return answer();
  });
}

test('bags stored in format 1 open whole', async () => {
  const state = (await launchStore(createPhone({ bags: FORMAT_1 }))).getState();
  const bags = selectBags(state).map((bag) => [bag.name, selectBagDiscs(state, bag.id)]);
  expect(bags).toMatchObject([
    ['Tournament', [
      { name: 'Garage Proto', brand: null, type: 'fairway', speed: 6.5, glide: 5, turn: 0, fade: 0, isCustom: true },
      { name: 'Buzzz', color: 'hot pink', plastic: 'ESP', weightGrams: 177, notes: 'First "ace"\nHole 7' },
    ]],
    ['Skogsväska 🌲', [{ name: 'Gazelle', brand: 'Innova', speed: 6, fade: 2, discontinued: true }]],
  ]);
  expect(state.saved.settings.usageStatsEnabled).toBe(false);
});

test.each([
  ['fails', () => Promise.reject(new Error('I/O error')), 'Couldn’t read your bags'],
  ['hangs', () => new Promise(() => {}), 'Your bags are taking a while to open'],
])('a read that %s writes nothing and offers Retry', async (_, answer, title) => {
  const phone = createPhone({ bags: FORMAT_1 });
  onNextBagsRead(phone, answer);
  await launch(phone);
  await expectHeldBack(phone, title);
  expect(screen.queryByText('Start afresh')).toBeNull();
  await press('Retry');
  await expectBagsToOpen();
});

test('a slow read that ends after a Retry does not undo later changes', async () => {
  const phone = createPhone({ bags: FORMAT_1 });
  onNextBagsRead(phone, () => new Promise((resolve) => { setTimeout(resolve, 20_000, FORMAT_1); }));
  await launch(phone);
  await wait(5000);
  await press('Retry');
  await createBag('Glow');
  await wait(20_000);
  expect(screen.getByLabelText('Glow, 0 discs')).toBeOnTheScreen();
  expect(storedNames(phone)).toEqual(['Tournament', 'Skogsväska 🌲', 'Glow']);
});

test.each([
  ['cut-off JSON', FORMAT_1.slice(0, 300)],
  ['an empty value', ''],
  ['null', 'null'],
  ['another shape', '{"format":1,"inventory":{"bags":{}}}'],
  ['an entry without its bag', edited((inventory) => inventory.bags.pop())],
  ['an entry without its disc', edited((inventory) => inventory.customDiscs.pop())],
])('%s is kept under another key before a fresh start', async (_, damaged) => {
  const phone = createPhone({ bags: damaged });
  await launch(phone);
  await expectHeldBack(phone, 'Your saved bags are damaged');
  await press('Start afresh');
  await press('Keep a copy and start afresh');
  await createBag('Glow');
  expect(phone.storage.setItem.mock.calls[0]).toEqual([expect.stringMatching(/^bags\.backup\./), damaged]);
  expect(storedNames(phone)).toEqual(['Glow']);
});

test('a reset of corrupt data disables usage events', async () => {
  const phone = createPhone({ bags: '{' });
  await launch(phone);
  await press('Start afresh');
  await press('Keep a copy and start afresh');
  await press('Gap Report', 'tab');
  expect(phone.catalog.events).toEqual([]);
  expect(JSON.parse(phone.disk.bags).settings.usageStatsEnabled).toBe(false);
});

test('there is no fresh start when the copy cannot be kept', async () => {
  const phone = createPhone({ bags: '{' });
  phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await launch(phone);
  await press('Start afresh');
  await press('Keep a copy and start afresh');
  expect(screen.getByText('Couldn’t keep a copy of your bags')).toBeOnTheScreen();
  expect(phone.disk).toEqual({ bags: '{' });
});

test('bags from a newer format are left untouched', async () => {
  const phone = createPhone({ bags: edited((_, stored) => Object.assign(stored, { format: 99 })) });
  await launch(phone);
  await expectHeldBack(phone, 'Your bags need a newer Bagwright');
  expect(screen.queryByText('Start afresh')).toBeNull();
});

test('a failed migration writes nothing, and a working one opens the bags', async () => {
  migrations.push(jest.fn((stored) => stored).mockImplementationOnce(() => { throw new Error('Bug'); }));
  const phone = createPhone({ bags: FORMAT_1 });
  await launch(phone);
  await expectHeldBack(phone, 'Couldn’t update your bags for this version');
  await press('Retry');
  await expectBagsToOpen();
  expect(JSON.parse(phone.disk.bags).format).toBe(released + 2);
});

test('a failed write is reported, keeps the old bags, and goes out with the next change', async () => {
  const phone = createPhone({ bags: FORMAT_1 });
  await launch(phone);
  phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await createBag('Glow');
  expect(screen.getByText(/weren’t saved/)).toBeOnTheScreen();
  expect(storedNames(phone)).toHaveLength(2);

  await createBag('Travel');
  expect(screen.queryByText(/weren’t saved/)).toBeNull();
  expect(storedNames(phone).slice(2)).toEqual(['Glow', 'Travel']);
});

test('a slow write is reported, and cannot land on top of a later one', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);
  const write = phone.storage.setItem.getMockImplementation();
  phone.storage.setItem.mockImplementationOnce((...call) => (
    new Promise((resolve) => { setTimeout(() => resolve(write(...call)), 9000); })
  ));
  store.dispatch(createBagAction('Glow'));
  await pass(5000);
  expect(store.getState().storageStatus.unsaved).toBe(true);

  store.dispatch(createBagAction('Travel'));
  await pass(5000);
  expect(store.getState().storageStatus.unsaved).toBe(false);
  expect(storedNames(phone)).toEqual(['Glow', 'Travel']);
});

test('a save reaches storage before any timer runs, and a launch rewrites nothing', async () => {
  const phone = createPhone();
  await launchStore(phone);
  phone.storage.setItem.mockClear();

  const store = await launchStore(phone);
  store.dispatch(createBagAction('Glow'));
  jest.clearAllTimers();
  await pass();
  expect(phone.storage.setItem.mock.calls.map(([key]) => key)).toEqual(['bags']);
  expect(selectBags((await launchStore(phone)).getState())).toMatchObject([{ name: 'Glow' }]);
});

test('a screen that throws leaves the other screens and the bags', async () => {
  const phone = createPhone({ bags: FORMAT_1 });
  await launch(phone);
  const before = phone.disk.bags;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const chart = jest.spyOn(bandChart, 'default').mockImplementation(() => { throw new Error('Bug'); });
  await press('Gap Report', 'tab');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  [logged, chart].forEach((spy) => spy.mockRestore());
  await press('Try again');
  expect(screen.getByText('3 gaps in all bags')).toBeOnTheScreen();
  await expectBagsToOpen();
  expect(phone.disk.bags).toBe(before);
});
