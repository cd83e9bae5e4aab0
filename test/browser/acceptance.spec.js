import { expect, test } from './support/test.js';

test('check 1: a bag is created on a fresh install', async ({ page, player }) => {
  await player.launch();
  await player.openTab('Bags');
  await expect(player.text('No bags yet – create your first bag.')).toBeVisible();
  await player.tap('New bag');
  await player.fill({ 'Bag name': 'Tournament' });
  await player.tap('Create bag');
  await expect(page.getByRole('button', { name: /\d discs?$/ })).toHaveText([/^Tournament0 discs/]);
});

test('check 2: five bags at most, with names unique whatever their case', async ({ player }) => {
  await player.launch({ Tournament: [], Woods: [], Glow: [], Travel: [], Backups: [] });
  await player.openTab('Bags');
  await expect(player.button('New bag')).toBeDisabled();

  await player.openBag('Woods');
  await player.tap('Bag menu');
  await player.tap('Rename bag');
  await player.fill({ 'Bag name': ' TOURNAMENT ' });
  await player.tap('Save name');
  await expect(player.text('You already have a bag named “Tournament”.')).toBeVisible();
  await player.fill({ 'Bag name': 'WOODS' });
  await player.tap('Save name');
  await expect(player.control('heading', 'WOODS')).toBeVisible();
});

test('check 3: search by flight numbers', async ({ page, player, site }) => {
  const fits = ({ speed, fade }) => speed >= 7 && speed <= 9 && fade <= 1;
  const total = site.snapshot.molds.filter(fits).length;
  await player.launch();
  await player.tap('Flight numbers');
  const reply = page.waitForResponse(/speedMin=7&speedMax=9&fadeMax=1&/);
  await player.slide('Minimum speed', 7);
  await player.slide('Maximum speed', 9);
  await player.slide('Maximum fade', 1);
  expect((await (await reply).json()).molds.filter((mold) => !fits(mold))).toEqual([]);

  await player.tap(`Show ${total} discs`);
  const shown = await player.flightsOf(player.results());
  expect(shown.length).toBeGreaterThan(5);
  expect(shown.filter((flight) => !fits(flight))).toEqual([]);
});

test('check 4: a disc added from search is in its bag, after a restart too', async ({ player }) => {
  await player.launch({ Tournament: [], Woods: [] });
  await player.search('destroyer');
  await player.tap('Add Innova Destroyer');
  await player.choose('Woods');
  await player.fill({ Weight: '175', Color: 'red' });
  await player.tap('Save to Woods');
  await player.text('Added Destroyer to Woods').waitFor();

  await player.restart();
  await player.openBag('Woods');
  await expect(player.entries()).toHaveText([/^Destroyer Innova.*red · 175 g/]);
});

test('check 5: a weight of 250 blocks Save', async ({ player }) => {
  await player.launch({ Tournament: [] });
  await player.addMold('Discraft Buzzz');
  await player.fill({ Weight: '250' });
  await player.tap('Save to Tournament');
  await expect(player.text('Weight must be a whole number from 100 to 200 g.')).toBeVisible();
  await expect(player.field('Weight')).toBeFocused();
  expect((await player.inventory()).entries).toEqual([]);
});

test('check 6: the 101st disc is refused', async ({ player }) => {
  await player.launch({ Tournament: Array(60).fill('Roc'), Woods: Array(40).fill('Zone') });
  await player.addMold('Discraft Buzzz');
  await expect(player.text('Bag limit reached (100 discs). Remove a disc to add another.')).toBeVisible();
  await expect(player.button(/^Save/)).toBeHidden();
  await player.tap('OK');
  expect((await player.inventory()).entries).toHaveLength(100);
});

test('check 7: a move keeps the total', async ({ player }) => {
  await player.launch({ A: ['Roc', 'Zone'], B: ['Buzzz'] });
  await player.openBag('A');
  await player.swipe(player.entries().first());
  await player.tap('Move');
  await player.tap('Move to B');
  await player.tap('Back');
  await expect(player.button('A, 1 disc')).toBeVisible();
  await expect(player.button('B, 2 discs')).toBeVisible();
  await expect(player.text('2 of 5 bags · 3 of 100 discs saved')).toBeVisible();
});

test('check 8: a custom disc is validated and counted in the Gap Report', async ({ player }) => {
  await player.launch({ Tournament: [] });
  await player.openBag('Tournament');
  await player.tap('Add custom disc');
  await player.fill({ Turn: '-3', Speed: '16' });
  await player.tap('Save to Tournament');
  await expect(player.text('Enter a name.')).toBeVisible();
  await expect(player.text('Speed must be from 1 to 15.')).toBeVisible();
  await expect(player.field('Name')).toBeFocused();

  await player.fill({ Name: 'Prototype', Speed: '9' });
  await player.tap('Save to Tournament');
  await expect(player.entries()).toHaveText([/^PrototypeCustom/]);
  await player.tap('Back');
  await player.openTab('Gap Report');
  await expect(player.button('Speed 7–9, understable: 1 disc')).toBeVisible();
});

test('check 9: empty cells within the span are gaps', async ({ page, player }) => {
  await player.launch({ Tournament: ['Aviar', 'Wraith'] });
  await player.openTab('Gap Report');
  await player.choose('Tournament');
  await expect(player.text('10 gaps in Tournament')).toBeVisible();
  await expect(page.getByLabel(/^Speed (4–6|7–9), \w+: gap$/)).toHaveCount(6);
  await expect(page.getByLabel(/^Speed 13–15, \w+: outside your range$/)).toHaveCount(3);
  await expect(player.button('Speed 1–3, neutral: 1 disc')).toBeVisible();
  await expect(player.button('Speed 10–12, overstable: 1 disc')).toBeVisible();
});

test('check 10: offline, a brand is found in the saved catalog', async ({ player }) => {
  await player.launch();
  await player.catalogSaved();
  await player.goOffline();
  await player.restart();
  await player.search('kastaplast');
  await expect(player.text('Offline – searching saved catalog')).toBeVisible();
  await expect(player.button('Add Kastaplast Berg')).toBeVisible();
  await expect(player.results().filter({ hasNotText: 'Kastaplast' })).toHaveCount(0);

  await player.goOnline();
  await player.search('stal');
  await expect(player.button('Add Kastaplast Stål')).toBeVisible();
  await expect(player.text('Offline – searching saved catalog')).toBeHidden();
});

test('check 11: a sort survives a restart', async ({ player }) => {
  const fastestFirst = [/^Destroyer/, /^TeeBird/, /^Buzzz/, /^Aviar/];
  await player.launch({ Tournament: ['Buzzz', 'Destroyer', 'Aviar', 'TeeBird'] });
  await player.openBag('Tournament');
  await player.sortBy('Speed', 'Descending');
  await expect(player.entries()).toHaveText(fastestFirst);

  await player.restart();
  await player.openBag('Tournament');
  await expect(player.entries()).toHaveText(fastestFirst);
});

test('check 12: similar discs are within 1 speed', async ({ player }) => {
  await player.launch();
  await player.openMold('Discraft Buzzz');
  await player.text('Similar discs').waitFor();
  await expect(player.results()).toHaveCount(10);
  const flights = await player.flightsOf(player.results());
  expect(flights.filter(({ speed }) => speed < 4 || speed > 6)).toEqual([]);
  await expect(player.button('Add Discraft Buzzz')).toBeHidden();
});
