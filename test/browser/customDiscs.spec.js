import { expect, test } from './support/test.js';

async function openForm(player, discs = []) {
  await player.launch({ Tournament: discs });
  await player.openBag('Tournament');
  await player.tap('Bag menu');
  await player.tap('Add custom disc');
}

const typedFlight = (player) => Promise.all(
  ['Speed', 'Glide', 'Turn', 'Fade'].map((name) => player.field(name).inputValue()),
);

test('tap a gap, add the first result, and the gap is gone', async ({ player }) => {
  await player.launch({ Woods: [], Tournament: ['Aviar', 'Wraith'] });
  await player.search('buzzz');
  await player.control('checkbox', 'Midrange').tap();
  await player.openTab('Gap Report');
  await player.choose('Tournament');
  await player.tap('Speed 7–9, understable: gap');

  await expect(player.button('Remove filter: Speed 6.5 to 9')).toBeVisible();
  await expect(player.button('Remove filter: Understable')).toBeVisible();
  await player.results().first().getByRole('button', { name: /^Add/ }).tap();
  await player.tap('Save to Tournament');
  await player.openTab('Gap Report');
  await expect(player.button('Speed 7–9, understable: 1 disc')).toBeVisible();
  await expect(player.text('9 gaps in Tournament')).toBeVisible();
});

test('a turn edited from −3 to 0 moves its count and survives a restart', async ({ player }) => {
  await player.launch({ Tournament: [{ custom: ['Proto', 9, 5, -3, 1] }] });
  await player.openTab('Gap Report');
  await player.tap('Speed 7–9, understable: 1 disc');
  await player.entries().filter({ hasText: 'Custom' }).tap();
  await expect(player.text('First at this speed in Tournament')).toBeVisible();
  await player.fill({ Turn: '-0' });
  await player.tap('Save changes');
  await expect(player.button('Speed 7–9, understable: gap')).toBeVisible();

  await player.restart();
  await player.openTab('Gap Report');
  await player.tap('Speed 7–9, neutral: 1 disc');
  await expect(player.entries()).toHaveText([/T\s0F/]);
});

test('the buttons alone reach a turn of −1.5, and the preview follows', async ({ player }) => {
  await openForm(player, ['Buzzz', 'Hex']);
  expect(await typedFlight(player)).toEqual(['5', '4', '0', '1']);
  await expect(player.text('2 discs like this already in Tournament')).toBeVisible();
  for (let taps = 0; taps < 3; taps += 1) await player.tap('Decrease turn');
  await expect(player.field('Turn')).toHaveValue('−1.5');
  await expect(player.text('Fills a gap in Tournament')).toBeVisible();
  await expect(player.text('Stability −0.5 (turn + fade)')).toBeVisible();
});

test('an error waits until the field is left, and clears as it is fixed', async ({ page, player }) => {
  await openForm(player);
  await player.fill({ Turn: '-' });
  await expect(player.field('Turn')).toHaveValue('-');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await player.field('Turn').blur();
  await expect(page.getByRole('alert')).toHaveText('Enter a number, like −1 or 0.5.');
  await player.fill({ Turn: '-2' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.keyboard.press('Backspace');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a whole flight, pasted or typed in one field, fills all four', async ({ player }) => {
  await openForm(player);
  await player.fill({ Glide: '12 | 5 | -1 | 3' });
  expect(await typedFlight(player)).toEqual(['12', '5', '−1', '3']);

  await player.fill({ Name: 'Proto', Speed: '' });
  await player.field('Speed').pressSequentially('6,5/5/-1/2.5');
  await player.tap('Save to Tournament');
  await expect(player.entries()).toHaveCount(1);
  expect(await player.flightsOf(player.entries()))
    .toEqual([{ speed: 6.5, glide: 5, turn: -1, fade: 2.5 }]);
});

test('the type follows the speed until one is picked', async ({ player }) => {
  await openForm(player);
  await player.fill({ Speed: '6.5' });
  await expect(player.control('radio', 'Fairway')).toBeChecked();
  await player.choose('Midrange');
  await player.fill({ Speed: '12' });
  await expect(player.control('radio', 'Midrange')).toBeChecked();
});

test('a name offers catalog molds to start from, and a brand is completed', async ({ player }) => {
  await openForm(player);
  await player.fill({ Brand: 'kasta' });
  await player.control('checkbox', 'Kastaplast').tap();
  await expect(player.field('Brand')).toHaveValue('Kastaplast');
  await player.fill({ Name: 'destr' });
  await player.tap('Start from Innova Destroyer');
  await expect(player.field('Name')).toHaveValue('Destroyer');
  await expect(player.field('Brand')).toHaveValue('Innova');
  expect(await typedFlight(player)).toEqual(['12', '5', '−1', '3']);
});

test('adjusting a catalog disc makes it custom in place, with its details', async ({ player }) => {
  await player.launch({ Tournament: ['Aviar', { mold: 'Wraith', color: 'blue', weightGrams: 171 }, 'Roc'] });
  await player.openBag('Tournament');
  await player.entries().nth(1).tap();
  await player.tap('Adjust flight numbers');
  await player.fill({ Turn: '–3' });
  await player.tap('Save changes');
  await expect(player.entries()).toHaveText([/^Aviar/, /^Wraith InnovaCustom.*T\s−3.*blue · 171 g/, /^Roc/]);
});

test('leaving with changes asks first', async ({ player }) => {
  await openForm(player);
  await player.fill({ Name: 'Proto' });
  await player.tap('Back');
  await player.tap('Keep editing');
  await expect(player.field('Name')).toHaveValue('Proto');
  await player.tap('Back');
  await player.tap('Discard');
  await expect(player.text('This bag is empty')).toBeVisible();
});

test('a search leads to a custom disc with no network, snapshot or bag', async ({ player }) => {
  await player.goOffline();
  await player.launch();
  await player.search('Garage Proto');
  await player.tap('Add “Garage Proto” as a custom disc');
  await player.fill({ 'Bag name': 'League' });
  await player.tap('Color, plastic, weight, notes');
  await player.fill({ Weight: '1e2' });
  await player.tap('Color, plastic, weight, notes');
  await player.tap('Save');
  await expect(player.field('Weight')).toBeFocused();
  await player.fill({ Weight: '168' });
  await player.tap('Save');
  await player.openBag('League');
  await expect(player.entries()).toHaveText([/^Garage ProtoCustom.*168 g/]);
});
