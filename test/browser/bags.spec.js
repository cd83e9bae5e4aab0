import { expect, test } from './support/test.js';

const numbered = (count) => Array.from({ length: count }, (_, index) => ({ mold: 'Roc', notes: `no. ${index + 1}.` }));

test('of two copies of a mold, editing or deleting one leaves the other alone', async ({ player }) => {
  await player.launch({ Tournament: [{ mold: 'Roc', color: 'red' }, { mold: 'Roc', color: 'blue' }] });
  await player.openBag('Tournament');
  await player.swipe(player.entries().last());
  await player.tap('Edit');
  await player.fill({ Color: 'green', Weight: ' 180g ' });
  await player.tap('Save changes');
  await expect(player.entries()).toHaveText([/red/, /green · 180 g/]);

  await player.swipe(player.entries().first());
  await player.tap('Delete');
  await player.tap('Delete disc');
  await expect(player.entries()).toHaveText([/green · 180 g/]);
});

test('sorting leaves the manual order, and dragging starts from the order on screen', async ({ page, player }) => {
  await player.launch({ Tournament: ['Wraith', 'Aviar', 'Buzzz'] });
  await player.openBag('Tournament');
  await player.sortBy('Name');
  await expect(player.entries()).toHaveText([/^Aviar/, /^Buzzz/, /^Wraith/]);
  await player.sortBy('Manual');
  await expect(player.entries()).toHaveText([/^Wraith/, /^Aviar/, /^Buzzz/]);

  await player.sortBy('Name');
  await player.tap('Reorder');
  // Rows can be picked up once the grid has measured and placed them.
  await page.locator('[style*="position: absolute"] [data-testid=drag-handle]').first().waitFor();
  await player.drag(player.items('drag-handle').first(), { dy: 135, holdMs: 500 });
  await expect.poll(async () => (await player.inventory()).bags[0].sort.key).toBe('manual');
  await player.tap('Move Wraith up');
  await player.tap('Done');
  await player.restart();
  await player.openBag('Tournament');
  await expect(player.entries()).toHaveText([/^Wraith/, /^Buzzz/, /^Aviar/]);
});

test('a bag of 100 scrolls by touch after a swipe, and its last row can be moved', async ({ player }) => {
  await player.launch({ Tournament: numbered(100), Woods: [] });
  await player.openBag('Tournament');
  await player.swipe(player.entries().first());
  await expect(player.button('Edit')).toBeVisible();
  await player.drag(player.entries().nth(4), { dy: -400 });
  await expect(player.text('no. 1.')).not.toBeInViewport();

  const last = player.entries().filter({ hasText: 'no. 100.' });
  await player.scrollTo(last);
  await player.swipe(last);
  await player.tap('Move');
  await player.tap('Move to Woods');
  await expect(player.text('99 discs · 100 of 100 saved')).toBeVisible();
});

test('deleting a bag with discs asks first, and the Gap Report falls back to all bags', async ({ player }) => {
  await player.launch({ Tournament: ['Aviar'], Woods: ['Roc', { custom: ['Proto', 9, 5, -3, 1] }] });
  await player.openTab('Gap Report');
  await player.choose('Woods');
  await player.openBag('Woods');
  await player.tap('Bag menu');
  await player.tap('Delete bag');
  await expect(player.text('This also deletes the 2 discs in it, and can’t be undone.')).toBeVisible();
  await player.tap('Delete bag and discs');

  await player.openTab('Gap Report');
  await expect(player.control('radio', 'All bags')).toBeChecked();
  await expect(player.text('2 gaps in all bags')).toBeVisible();
  expect(await player.inventory()).toMatchObject({ entries: [{ cachedName: 'Aviar' }], customDiscs: [] });
});

test('Entry Edit says why it cannot move with one bag, and deletes after asking', async ({ player }) => {
  await player.launch({ Tournament: ['Aviar'] });
  await player.openBag('Tournament');
  await player.entries().tap();
  await player.fill({ Color: 'red' });
  await player.tap('Move');
  await expect(player.text('You have only one bag. Create another in Bags to move discs to it.')).toBeVisible();
  await player.tap('OK');
  await player.tap('Delete');
  await player.tap('Delete disc');
  await expect(player.text('This bag is empty')).toBeVisible();
});

test('a failed write is shown until Retry saves it', async ({ player }) => {
  await player.launch({ Tournament: [] });
  await player.addMold('Innova Wraith');
  const makeRoom = await player.fillUpThePhone();
  await player.tap('Save to Tournament');
  await expect(player.text(/weren’t saved/)).toBeVisible();
  await expect(player.text(/^Added/)).toBeHidden();

  await makeRoom();
  await player.tap('Retry');
  await expect(player.text(/weren’t saved/)).toBeHidden();
  expect((await player.inventory()).entries).toHaveLength(1);
});
