import { selectDiscs } from '../src/store/bags/bagSelectors';
import { addEntry, createBag } from '../src/store/bags/bagThunks';
import { selectMold, selectSnapshot } from '../src/store/catalog/catalogSelectors';
import createAppStore from '../src/store/createAppStore';
import { loadNextPage, runSearch } from '../src/store/search/runSearch';
import { selectResults } from '../src/store/search/searchSelectors';
import { reportUsage } from '../src/store/settingsSlice';
import { FORMAT_1, createPhone, launchStore, pass } from './support/phone';

const HOUR = 3_600_000;

let phone;
let molds;
beforeEach(async () => {
  phone = createPhone({ bags: FORMAT_1 });
  ({ molds } = phone.catalog);
  await launchStore(phone);
});

const publish = (changes) => {
  Object.assign(phone.catalog, changes, { version: phone.catalog.version + 1 });
};
const manyMolds = (count) => (
  Array.from({ length: count }, (_, index) => ({ ...molds[0], id: `m${index}`, name: `Mold ${index}` }))
);
const buzzzIn = (state) => selectDiscs(state).find((disc) => disc.moldId === 'Buzzz');

async function stateAfter(hours) {
  jest.setSystemTime(Date.now() + hours * HOUR);
  return (await launchStore(phone)).getState();
}

test.each([[23, 1], [24, 2], [-1, 2]])('a launch %d hours later holds version %d', async (hours, version) => {
  publish();
  expect(selectSnapshot(await stateAfter(hours)).version).toBe(version);
});

test('an unchanged version is not downloaded again', async () => {
  const download = jest.spyOn(phone.catalog, 'getSnapshot');
  await stateAfter(25);
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['failed', () => ({ getSnapshot: () => Promise.reject(new Error('Network request failed')) })],
  ['empty', () => ({ molds: [] })],
  ['malformed', () => ({ molds: [{ ...molds[0], speed: '2' }] })],
  ['brandless', () => ({ brands: [] })],
])('a %s download keeps the old snapshot and is tried again', async (_, fault) => {
  const [before, healthy] = [{ ...phone.disk }, { ...phone.catalog }];
  publish(fault());
  expect(selectSnapshot(await stateAfter(25)).version).toBe(1);
  expect(phone.disk).toEqual(before);

  publish(healthy);
  expect(selectSnapshot(await stateAfter(0)).version).toBe(3);
});

test('an entry is discontinued while its mold is gone, and follows it when it returns', async () => {
  publish({ molds: molds.filter((mold) => mold.id !== 'Buzzz') });
  expect(buzzzIn(await stateAfter(25))).toMatchObject({ name: 'Buzzz', speed: 5, discontinued: true });

  publish({ molds: molds.map((mold) => ({ ...mold, name: `New ${mold.name}`, turn: 0 })) });
  const state = await stateAfter(25);
  expect(buzzzIn(state)).toMatchObject({ name: 'New Buzzz', turn: 0, color: 'hot pink', discontinued: false });
  expect(selectDiscs(state).find((disc) => disc.isCustom).discontinued).toBe(false);
});

test('a mold published during a download is not tagged by it', async () => {
  const store = await launchStore(phone);
  publish();
  const overtaken = await phone.catalog.getSnapshot();
  phone.catalog.getSnapshot = () => new Promise((done) => { setTimeout(done, 9000, overtaken); });
  await store.dispatch(runSearch());
  await pass();

  publish({ molds: [...molds, ...manyMolds(1)] });
  await store.dispatch(runSearch());
  const bagId = store.dispatch(createBag('Glow'));
  store.dispatch(addEntry({ id: 'new', bagId, mold: selectMold(store.getState(), 'm0'), details: {} }));
  await pass(9000);
  expect(selectSnapshot(store.getState()).version).toBe(2);
  expect(selectDiscs(store.getState()).at(-1)).toMatchObject({ name: 'Mold 0', discontinued: false });
});

test('a corrupt snapshot is downloaded again, with the bags untouched', async () => {
  const { inventory } = JSON.parse(phone.disk.bags);
  phone.disk.snapshot = phone.disk.snapshot.slice(0, 99);
  await stateAfter(0);
  expect(JSON.parse(phone.disk.snapshot).molds).toEqual(molds);
  expect(JSON.parse(phone.disk.bags).inventory).toEqual(inventory);
});

test('a snapshot past 2 MB is used from memory and leaves the stored one', async () => {
  const stored = phone.disk.snapshot;
  publish({ molds: manyMolds(12_000) });
  expect(selectSnapshot(await stateAfter(25)).molds).toHaveLength(12_000);
  expect(phone.disk.snapshot).toBe(stored);
});

test.each([
  ['the signal drops', () => { phone.catalog.failing = true; }, 100],
  ['a version is published', () => publish({ molds: [molds[0], ...manyMolds(120)] }), 50],
])('no row repeats when %s between two pages', async (_, interrupt, count) => {
  publish({ molds: manyMolds(120) });
  const store = await launchStore(phone);
  await store.dispatch(runSearch());
  await pass();
  interrupt();
  store.dispatch(loadNextPage());
  await pass();
  const { moldIds } = selectResults(store.getState());
  expect([moldIds.length, new Set(moldIds).size]).toEqual([count, count]);
});

test('no usage event is sent before the setting has loaded, or when it is off', async () => {
  const store = createAppStore(phone);
  store.dispatch(reportUsage('search'));
  await pass(50);
  store.dispatch(reportUsage('search'));
  await pass(50);
  expect(phone.catalog.events).toEqual([]);
});
