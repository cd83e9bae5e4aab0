import { expect, test } from './support/test.js';

test('Buy opens the store’s search with the name intact, or says it could not', async ({ page, player }) => {
  await player.launch();
  await player.openMold('Innova Roc+');
  await page.evaluate(() => { window.open = (url) => { window.opened = url; }; });
  await player.tap('Buy');
  expect(new URL(await page.evaluate(() => window.opened)).searchParams.get('s')).toBe('Innova Roc+');

  await page.evaluate(() => { window.open = () => { throw new Error('No browser'); }; });
  await player.tap('Buy');
  await expect(player.text("Couldn't open store.")).toBeVisible();
});

test('Compare holds four discs, refuses a fifth and lets each go', async ({ player }) => {
  await player.launch();
  for (const name of ['Innova Destroyer', 'Discraft Buzzz', 'Axiom Crave', 'Innova Roadrunner', 'Axiom Hex']) {
    await player.openMold(name);
    await player.tap('Compare');
    await player.tap('Back');
  }
  await expect(player.text('Compare holds 4 discs. Remove one to add another.')).toBeVisible();
  await player.tap('Compare side by side');
  await expect(player.control('group', 'Stability')).toHaveText('Stability2Overstable0Neutral0Neutral−3Understable');
  await player.tap('Remove Discraft Buzzz');
  await expect(player.control('group', 'Brand')).toHaveText('BrandInnovaAxiomInnova');
});

test('Plastic Compare lists each brand’s names in a family', async ({ player }) => {
  await player.launch();
  await player.tap('Plastics');
  const innova = player.items('brand-plastics').filter({ hasText: 'Innova' });
  await expect(innova).toContainText('DX');
  await player.choose('Premium translucent');
  await expect(innova).toContainText('Champion');
  await expect(innova).not.toContainText('DX');
});

test('a lost custom disc leads to its replacements, for the same bag', async ({ player }) => {
  await player.launch({ Tournament: [], Woods: [{ custom: ['Proto', 12, 5, -1, 3] }] });
  await player.openBag('Woods');
  await player.entries().tap();
  await player.tap('Find similar discs');
  await expect(player.results()).toHaveCount(10);
  expect((await player.flightsOf(player.results()))[0])
    .toEqual({ speed: 12, glide: 5, turn: -1, fade: 3 });
  await player.tap(/^Add /);
  await expect(player.button('Save to Woods')).toBeVisible();
  await expect(player.button('Photo, Coming soon')).toBeDisabled();
});
