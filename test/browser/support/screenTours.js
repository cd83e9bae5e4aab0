import { expect } from '@playwright/test';

export const LONG_NAME = 'Wonderfully Weathered Warhammer Mark Two';
const LONG_BAG = 'Wednesday Wooded Doubles Match';

const BAGS = {
  Tournament: [
    { mold: 'Destroyer', color: 'Red', plastic: 'Star', weightGrams: 175 },
    { mold: 'Wraith', color: 'Blue', plastic: 'Champion', weightGrams: 171 },
    { custom: ['Old Roadrunner', 9, 5, -3, 1], brand: 'Innova', color: 'Hot pink', notes: 'Rollers only' },
    { mold: 'Firebird', color: 'Yellow', plastic: 'Champion', weightGrams: 175 },
    { mold: 'Crave', color: 'Orange', plastic: 'Neutron', weightGrams: 166 },
    { mold: 'Buzzz', color: 'Green', plastic: 'ESP', weightGrams: 177 },
    { mold: 'Zone', color: 'White' },
    { mold: 'Envy', color: 'Purple' },
    'Aviar',
  ],
  Woods: [],
  [LONG_BAG]: [
    { custom: [LONG_NAME, 12.5, 5.5, -1.5, 3.5], brand: 'W'.repeat(40), notes: 'Flips late. '.repeat(40) },
    'Luna',
  ],
};

/** Between them, these walks reach every screen and state. Each calls `look(name)` at each stop. */
export default {
  async firstLaunch({ player, look }) {
    await player.goOffline();
    await player.launch();
    await look('first-download', player.button('Retry'));
    await player.openTab('Gap Report');
    await look('gaps-empty');
    await player.openTab('Bags');
    await look('bags-empty');
    await player.tap('New bag');
    await player.tap('Create bag');
    await look('new-bag');
    await player.goOnline();
    await player.restart();
    await player.addMold('Innova Destroyer');
    await look('add-first-bag');
    await player.launch(null, { bags: '{"format":' });
    await look('storage-damaged', player.button('Start afresh'));
  },

  async search({ player, look }) {
    await player.launch(BAGS);
    await player.search('innova roc');
    await player.control('checkbox', 'Midrange').tap();
    await look('search', player.button('Add Innova Roc'));
    await player.tap('Add Innova Roc');
    await player.fill({ Color: 'red', Weight: '175' });
    await player.control('checkbox', 'DX').tap();
    await look('add-to-bag');
    await player.tap('Save to Tournament');
    await player.search('destroyer');
    await look('hidden-by-filters', player.button('Clear filters'));
    await player.search('');
    await player.tap('Brands');
    await player.control('checkbox', 'Axiom').tap();
    await look('brands');
    await player.tap(/^Show/);
    await player.tap('Flight numbers');
    await player.catalogSaved();
    await player.goOffline();
    await player.slide('Maximum speed', 9);
    await look('flight-numbers');
    await player.tap(/^Show/);
    await look('offline-filtered', player.text('Offline – searching saved catalog'));
  },

  async discs({ player, look }) {
    await player.launch();
    for (const name of ['Innova Thunderbird', 'Innova Roadrunner', 'Latitude 64 River', 'Discraft Buzzz']) {
      await player.openMold(name);
      await player.tap('Compare');
      if (name === 'Discraft Buzzz') await look('disc-detail');
      await player.tap('Back');
    }
    await player.tap('Compare side by side');
    await look('compare');
    await player.tap('Back');
    await player.search('qqqq');
    await look('no-results', player.text('0 discs'));
    await player.tap('Plastics');
    await player.choose('Premium durable');
    await look('plastics');
    await player.tap('Back');
    await player.tap('About');
    await look('about');
  },

  async bags({ player, look }) {
    await player.launch(BAGS);
    await player.openTab('Bags');
    await look('bags');
    await player.openBag('Tournament');
    await player.swipe(player.entries().nth(1));
    await look('bag-detail', player.button('Move'));
    await player.tap('Move');
    await look('move');
    await player.tap('Cancel');
    await player.tap(/^Sort/);
    await player.choose('Speed');
    await look('sort');
    await player.tap('Done');
    await player.tap('Reorder');
    await look('reorder', player.button('Move Aviar down'));
    await player.tap('Done');
    await player.entries().first().tap();
    await look('entry-edit', player.button('Save changes'));
    await player.fillUpThePhone();
    await player.fill({ Color: 'Teal' });
    await player.tap('Save changes');
    await look('not-saved', player.button('Retry'));
  },

  async longNames({ player, look }) {
    await player.launch(BAGS);
    await player.openBag(LONG_BAG);
    await look('long-bag');
    await player.tap('Bag menu');
    await look('bag-menu');
    await player.tap('Delete bag');
    await look('delete-bag');
    await player.tap('Cancel');
    await player.entries().first().tap();
    await expect(player.field('Name')).toHaveValue(LONG_NAME);
    await player.tap('Color, plastic, weight, notes');
    await look('long-edit');
    await player.tap('Find similar discs');
    await look('replacement');
  },

  async customDiscsAndGaps({ player, look }) {
    await player.launch(BAGS);
    await player.openTab('Gap Report');
    await player.choose('Tournament');
    await look('gap-report');
    await player.tap('Speed 7–9, understable: 1 disc');
    await look('gap-cell');
    await player.tap('Close');
    await player.openBag('Woods');
    await look('bag-empty');
    await player.tap('Back');
    await player.openBag('Tournament');
    await player.tap('Bag menu');
    await player.tap('Add custom disc');
    await player.fill({ Speed: '16', Turn: '3' });
    await player.tap('Save to Tournament');
    await look('custom-errors');
    await player.fill({ Name: 'Beat-in Wraith' });
    await player.tap('Start from Innova Wraith');
    await player.fill({ Turn: '−2.5', Fade: '2' });
    await look('custom-disc');
    await player.tap('Back');
    await look('discard');
  },
};
