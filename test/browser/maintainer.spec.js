import { expect, testAlone as test } from './support/test.js';

test('a brand added and a bagged mold deleted in SQL reach the app', async ({ player, site }) => {
  await player.launch({ Tournament: ['Wraith', 'Aviar'] });
  await player.catalogSaved();
  await site.server.sql(`
    INSERT INTO brands (name) VALUES ('Aardvark Discs');
    INSERT INTO molds (brand_id, name, type, speed, glide, turn, fade)
      SELECT id, 'Snout', 'putter', 2, 3, 0, 1 FROM brands WHERE name = 'Aardvark Discs';
    UPDATE brands SET active = false WHERE name = 'Axiom';
    DELETE FROM molds WHERE name = 'Wraith';
  `);
  const published = async () => (await (await fetch(`${site.url}catalog/version`)).json()).version;
  await expect.poll(published).toBeGreaterThan(site.snapshot.version);

  await player.search('envy');
  await expect(player.button('Add Axiom Envy')).toBeVisible();
  await player.tap('Brands');
  await expect(player.control('checkbox', 'Aardvark Discs')).toBeVisible();
  await expect(player.control('checkbox', 'Axiom')).toBeHidden();
  await player.tap('Close');
  await player.tap('About');
  await expect(player.text(String(await published()))).toBeVisible();

  await player.restart();
  await player.openTab('Gap Report');
  await player.tap('Speed 10–12, overstable: 1 disc');
  await expect(player.entries()).toHaveText([/^Wraith InnovadiscontinuedS\s11G\s5T\s−1F\s3/]);
  await player.entries().tap();
  await player.tap('Find similar discs');
  await expect(player.results()).toHaveCount(10);
});

test('the server logs each kind of usage event until the player opts out', async ({ page, player, site }) => {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/events') && sent.push(request.postDataJSON()));
  await page.addInitScript(() => { window.open = () => {}; });
  async function useEverything() {
    await player.openMold('Innova Wraith');
    await player.tap('Buy');
    await player.tap('Add to bag');
    await player.tap('Save to Tournament');
    await player.tap('Back');
    await player.openTab('Gap Report');
    await player.tap('About');
  }

  await player.launch({ Tournament: [] });
  await useEverything();
  await expect(player.control('switch', 'Anonymous usage statistics')).toBeChecked();
  await player.control('switch', 'Anonymous usage statistics').tap();
  await player.tap('Back');
  await player.restart();
  await useEverything();

  const kinds = ['search', 'buy_tap', 'add_to_bag', 'gap_view'];
  const text = expect.any(String);
  expect(sent).toEqual(kinds.map((event) => ({ event, appVersion: text, at: text })));
  expect(site.server.logs.map((line) => JSON.parse(line).event).filter(Boolean)).toEqual(kinds);
});
