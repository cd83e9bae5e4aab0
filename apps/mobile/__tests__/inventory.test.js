import { buildGapReport } from '@bagwright/discs';
import fc from 'fast-check';

import { selectDiscs } from '../src/store/bags/bagSelectors';
import reducer, {
  bagCreated, bagDeleted, bagRenamed, entryAdded, entryDeleted, entryEdited, entryMoved,
} from '../src/store/bags/inventorySlice';
import { decodeBags, encodeBags } from '../src/store/persistence/bagFormat';

const AT = '2027-01-07T10:00:00.000Z';
const ROC = { id: 'roc', name: 'Roc', brand: 'Innova', type: 'midrange', speed: 4, glide: 4, turn: 0, fade: 3 };

const add = (id, bagId, disc) => entryAdded({ id, bagId, details: {}, addedAt: AT, ...disc });
const withEntries = (count) => [
  bagCreated({ id: 'bag', name: 'Tournament', createdAt: AT }),
  ...Array.from({ length: count }, (_, index) => add(`roc-${index}`, 'bag', { mold: ROC })),
].reduce(reducer, undefined);

// Numbers and names reach past what is valid, so that reducers have something to refuse.
const halves = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((n) => String(n / 2));
const steps = fc.array(fc.record({
  kind: fc.constantFrom('bag', 'bag', 'rename', 'add', 'custom', 'custom', 'edit', 'adjust', 'move', 'delete', 'deleteBag'),
  bag: fc.nat(),
  entry: fc.nat(),
  name: fc.constantFrom('A', 'a ', 'B', 'C', 'D', 'E', 'F', 'G', ' '),
  speed: halves(0.5, 16),
  turn: halves(-5, 3),
}), { minLength: 20, maxLength: 60 });

function actionFor(state, { kind, bag, entry, name, speed, turn }, newId) {
  const pick = (items, number) => items[number % (items.length + 1)]?.id ?? 'missing';
  const [bagId, id] = [pick(state.bags, bag), pick(state.entries, entry)];
  const customDisc = { ...ROC, id: `custom-${newId}`, name, speed, turn };
  return {
    bag: bagCreated({ id: newId, name, createdAt: AT }),
    rename: bagRenamed({ id: bagId, name }),
    add: add(newId, bagId, { mold: ROC }),
    custom: add(newId, bagId, { customDisc }),
    edit: entryEdited({ id, details: { color: name } }),
    adjust: entryEdited({ id, customDisc, details: {} }),
    move: entryMoved({ id, bagId }),
    delete: entryDeleted(id),
    deleteBag: bagDeleted(bagId),
  }[kind];
}

function expectWhole(inventory) {
  const { bags, entries, customDiscs } = inventory;
  const saved = { inventory, settings: { usageStatsEnabled: true } };
  const { rows } = buildGapReport(selectDiscs({ saved }));
  const gridTotal = rows.flatMap((row) => row.cells).flatMap((cell) => cell.discs).length;
  const barTotal = rows.reduce((sum, row) => sum + row.count, 0);

  expect([gridTotal, barTotal]).toEqual([entries.length, entries.length]);
  expect(bags.length).toBeLessThanOrEqual(5);
  expect(entries.length).toBeLessThanOrEqual(100);
  expect(new Set(bags.map((bag) => bag.name.toLowerCase())).size).toBe(bags.length);
  expect(bags.map((bag) => bag.position)).toEqual([...bags.keys()]);
  expect(entries.map((entry) => entry.customDiscId).filter(Boolean).sort())
    .toEqual(customDiscs.map((disc) => disc.id).sort());
  expect(entries.filter((entry) => !entry.moldId === !entry.customDiscId)).toEqual([]);
  expect(entries.filter((entry) => !bags.some((bag) => bag.id === entry.bagId))).toEqual([]);
  expect(decodeBags(encodeBags(saved)).problem).toBeUndefined();
}

test('any sequence of changes keeps the limits, the links and the Gap Report’s totals', () => {
  const starts = fc.constantFrom(...[0, 3, 98].map(withEntries));
  const reached = { bags: 0, entries: 0 };
  fc.assert(fc.property(starts, steps, (start, sequence) => {
    sequence.reduce((state, step, index) => {
      const next = reducer(state, actionFor(state, step, `id-${index}`));
      expectWhole(next);
      for (const list of ['bags', 'entries']) reached[list] = Math.max(reached[list], next[list].length);
      return next;
    }, start);
  }), { seed: 20270107, numRuns: 100 });
  expect(reached).toEqual({ bags: 5, entries: 100 });
});

test.each([
  ['at 100 entries', 100, add('new', 'bag', { customDisc: ROC })],
  ['with a bad number', 1, add('new', 'bag', { customDisc: { ...ROC, speed: 16 } })],
  ['with a bad weight', 1, add('new', 'bag', { customDisc: ROC, details: { weightGrams: 250 } })],
  ['a second time', 1, add('roc-0', 'bag', { mold: ROC })],
])('a save %s leaves nothing behind', (_, count, action) => {
  const before = withEntries(count);
  expect(reducer(before, action)).toBe(before);
});
