import { searchCatalog } from '../../src/index.js';

// Name, type, flight and plastics. Chosen for how the names collide, not as a reference.
const MOLDS = {
  Innova: [
    ['Roc', 'midrange', '4 4 0 3', 'DX', 'KC Pro'],
    ['Roc+', 'midrange', '4 4 0 3'],
    ['Roc3', 'midrange', '5 4 0 3', 'Champion', 'DX', 'Star'],
    ['Classic Roc', 'putter', '3 3 0 1', 'JK Pro'],
    ['Croc', 'midrange', '4 2 0 4'],
    ['Destroyer', 'distance', '12 5 -1 3', 'Champion', 'DX', 'Halo Star', 'Star'],
    ['Wraith', 'distance', '11 5 -1 3', 'Halo Champion', 'Halo Star', 'Star'],
    ['Firebird', 'fairway', '9 3 0 4', 'Champion', 'Star'],
    ['Thunderbird', 'fairway', '9 5 0 2'],
    ['TeeBird', 'fairway', '7 5 0 2', 'DX'],
    ['Leopard', 'fairway', '6 5 -2 1'],
    ['Leopard3', 'fairway', '7 5 -2 1'],
    ['Sidewinder', 'distance', '9 5 -3 1'],
    ['Starfire', 'distance', '10 4 0 3', 'Star'],
    ['Eagle', 'fairway', '7 4 -1 3', 'XT'],
    ['Max', 'distance', '11 3 0 5'],
    ['Viking', 'distance', '9 4 -1 2'],
  ],
  Discraft: [
    ['Zone', 'putter', '4 3 0 3', 'ESP', 'Z'],
    ['Zone OS', 'putter', '4 2 1 5'],
    ['Buzzz', 'midrange', '5 4 -1 1', 'Big Z', 'ESP', 'Titanium', 'Z'],
    ['Buzzz SS', 'midrange', '5 4 -2 1'],
    ['Luna', 'putter', '3 3 0 3', 'Putter Line'],
    ['Raptor', 'fairway', '9 4 0 3'],
    ["Captain's Raptor", 'fairway', '9 3 1 4'],
  ],
  Discmania: [['FD', 'fairway', '7 6 0 1'], ['FD3', 'fairway', '9 4 0 3', 'S-Line'], ['MD3', 'midrange', '5 5 0 1']],
  Prodigy: [['PA-3', 'putter', '3 3 0 1', '200', '300', '300 Soft', '400G']],
  Kastaplast: [['Stål', 'fairway', '9 4 0 3']],
  'Løft Discs': [['Hydrogen', 'putter', '1 2 0 0'], ['Xenon', 'fairway', '9 3 0 4']],
  'Latitude 64': [['Halo', 'distance', '13 5 -0.5 3'], ['River', 'fairway', '7 7 -1 1', 'Opto'], ['Maul', 'fairway', '7 7 -2 1']],
  'Dynamic Discs': [['Judge', 'putter', '2 4 0 1', 'Classic'], ['Trespass', 'distance', '12 5 -0.5 3'], ['Supreme Fugitive', 'midrange', '5 3 0 4', 'Supreme']],
  Westside: [['Harp', 'putter', '4 3 0 3', 'Tournament']],
  Axiom: [['Envy', 'putter', '3 3 0 2'], ['Wrath', 'distance', '9 4.5 -0.5 2'], ['Defy', 'distance', '11 5 -1 3']],
  'Climo Disc Golf': [['Champ', 'putter', '2 3 0 1']],
  'Viking Discs': [['Rune', 'putter', '2 4 0 0'], ['Axe', 'midrange', '4 3 0 1']],
  'Above Ground Level': [['Baobab', 'putter', '3 0 0 5'], ['Redwood', 'distance', '12 5 -1 3']],
  Disctroyer: [['Stork', 'fairway', '8 6 -2 2']],
  'Trash Panda': [['Ozone', 'fairway', '8 6 -3 1']],
};

const idOf = (brand, name) => `${brand} ${name}`;

export function moldOf(brandId, [name, type, flight, ...plastics]) {
  const [speed, glide, turn, fade] = flight.split(' ').map(Number);
  return { id: idOf(brandId, name), brandId, name, type, speed, glide, turn, fade, plastics };
}

function frozen(value) {
  if (typeof value === 'object') Object.values(value).forEach(frozen);
  return Object.freeze(value);
}

export const catalog = frozen({
  molds: Object.entries(MOLDS).flatMap(([brand, rows]) => rows.map((row) => moldOf(brand, row))),
  brands: Object.keys(MOLDS).map((name) => ({ id: name, name, active: name !== 'Disctroyer' })),
  plastics: [{ id: 'Nexus', brandId: 'Innova', name: 'Nexus', family: 'grip' }],
});

export const moldNamed = (name) => catalog.molds.find((mold) => mold.name === name);
export const namesOf = (items) => items.map(({ name }) => name);
export const namesFound = (criteria) => namesOf(searchCatalog(catalog, criteria).molds);
