import { expect, test } from './support/test.js';

test('three taps save a disc, with the plastic and weight that were typed', async ({ page, player }) => {
  await player.launch({ Tournament: [] });
  await player.field('Search molds or brands').tap();
  await page.keyboard.type('star wraith 175g', { delay: 20 });
  await player.tap('Add Innova Wraith');
  await player.button('Save to Tournament').dblclick();
  await player.openBag('Tournament');
  await expect(player.entries()).toHaveText([/^Wraith.*Star · 175 g/]);
});

test('the sheet creates a first bag in place, and asks before dropping what was typed', async ({ page, player }) => {
  await player.launch();
  await player.addMold('Axiom Envy');
  await player.fill({ 'Bag name': 'League', Notes: '<b>ace</b> disc' });
  await player.tap('Create bag');
  await page.keyboard.press('Escape');
  await player.tap('Keep editing');
  await player.tap('Save to League');
  await player.openBag('League');
  await expect(player.entries()).toHaveText([/^Envy.*<b>ace<\/b> disc/]);
});

test('the focused field and Save stay in sight when a keyboard takes half the screen', async ({ page, player }) => {
  await player.launch({ Tournament: [] });
  await player.addMold('Axiom Envy');
  await player.field('Notes').tap();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(player.field('Notes')).toBeInViewport({ ratio: 1 });
  await expect(player.button('Save to Tournament')).toBeInViewport({ ratio: 1 });
});

test('a bag leads to Search with itself preselected', async ({ player }) => {
  await player.launch({ Tournament: [], Woods: [] });
  await player.openBag('Woods');
  await player.tap('Find discs');
  await player.addMold('Innova Leopard');
  await expect(player.control('radio', 'Woods')).toBeChecked();
});

test('brands combine, and the list pages to its last row with the filters in sight', async ({ page, player, site }) => {
  const brandIds = site.snapshot.brands.filter(({ name }) => /Innova|Discraft/.test(name)).map(({ id }) => id);
  const { total, molds } = await (await fetch(`${site.server.url}/search?limit=200&brandIds=${brandIds}`)).json();
  expect(total).toBeGreaterThan(100);

  await player.launch();
  await player.tap('Brands');
  await player.control('checkbox', 'Discraft').tap();
  await player.fill({ 'Search brands': ' INNO' });
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(1);
  await player.control('checkbox', 'Innova').tap();
  await player.tap(`Show ${total} discs`);

  await player.scrollTo(player.results().filter({ hasText: `${molds.at(-1).name} ` }));
  await expect(player.button('Filters: Discraft · Innova')).toBeInViewport();
  expect(await player.results().count()).toBeLessThan(total);
});

test('filters that hide every match say so and can be cleared', async ({ player }) => {
  await player.launch();
  await player.control('checkbox', 'Putter').tap();
  await player.search('destroyer');
  await expect(player.text('Your filters hide 1 disc matching “destroyer”')).toBeVisible();
  await player.tap('Clear filters');
  await expect(player.results()).toHaveText([/^Destroyer/]);
});

test('a pair of sliders meets but does not cross', async ({ player }) => {
  await player.launch();
  await player.tap('Flight numbers');
  await player.slide('Maximum turn', 0);
  await player.slide('Minimum turn', 2);
  await player.tap(/^Show/);
  await expect(player.button('Remove filter: Turn 0')).toBeVisible();
});

test('Similar to criteria gives the same ten online and offline', async ({ player }) => {
  await player.launch();
  await player.catalogSaved();
  await player.tap('Flight numbers');
  await expect(player.control('switch', 'Similar to criteria')).toBeDisabled();
  await player.slide('Minimum speed', 9);
  await player.control('switch', 'Similar to criteria').tap();
  await player.tap('Show 10 discs');
  await expect(player.results()).toHaveText(Array(10).fill(/S\s12G/));
  const online = await player.results().allTextContents();

  await player.goOffline();
  await player.control('checkbox', 'Similar to criteria').tap();
  await player.text('Offline – searching saved catalog').waitFor();
  await player.control('checkbox', 'Similar to criteria').tap();
  await expect(player.results()).toHaveText(online);
});
