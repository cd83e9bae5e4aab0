import { searchCatalog } from '@bagwright/discs';

const BRANDS = ['Innova', 'Discraft', 'Axiom'].map((name) => ({ id: name, name, active: true }));

const MOLDS = [
  ['Innova', 'Aviar', 'putter', 2, 3, 0, 1, ['DX', 'Star']],
  ['Innova', 'Roc', 'midrange', 4, 4, 0, 3, ['DX', 'KC Pro']],
  ['Innova', 'Roc3', 'midrange', 5, 4, 0, 3, ['Champion', 'Star']],
  ['Innova', 'Leopard', 'fairway', 6, 5, -2, 1, ['DX', 'Star']],
  ['Innova', 'Firebird', 'distance', 9, 3, 0, 4, ['Champion', 'Star']],
  ['Innova', 'Roadrunner', 'distance', 9, 5, -4, 1, ['Champion', 'Star']],
  ['Innova', 'Wraith', 'distance', 11, 5, -1, 3, ['Champion', 'Star']],
  ['Innova', 'Destroyer', 'distance', 12, 5, -1, 3, ['Champion', 'Star']],
  ['Discraft', 'Zone', 'putter', 4, 3, 0, 3, ['ESP', 'Z']],
  ['Discraft', 'Buzzz', 'midrange', 5, 4, -1, 1, ['ESP', 'Z']],
  ['Axiom', 'Envy', 'putter', 3, 3, 0, 2, ['Neutron']],
  ['Axiom', 'Crave', 'fairway', 6.5, 5, -1, 1, []],
].map(([brandId, name, type, speed, glide, turn, fade, plastics]) => ({
  id: name, brandId, name, type, speed, glide, turn, fade, plastics, releasedOn: null, updatedAt: '2027-01-01T00:00:00Z',
}));

const PLASTICS = [
  ['Innova', 'DX', 'base'],
  ['Innova', 'KC Pro', 'grip'],
  ['Innova', 'Star', 'premium_durable'],
  ['Innova', 'Champion', 'premium_translucent'],
  ['Discraft', 'ESP', 'premium_durable'],
  ['Discraft', 'Z', 'premium_translucent'],
  ['Axiom', 'Neutron', 'premium_durable'],
].map(([brandId, name, family]) => ({ id: name, brandId, name, family }));

/** The catalog client's four functions over fixed molds. Set its fields to change its answers. */
export default function createCatalogStandIn(overrides) {
  const standIn = {
    version: 1, molds: MOLDS, brands: BRANDS, plastics: PLASTICS, delayMs: 0, failing: false,
  };

  // Answers with what held when it was asked, and ignores aborts, so that a reply can come late.
  async function answer(replyFrom) {
    const { delayMs, failing, version, molds, brands, plastics } = standIn;
    if (delayMs > 0) await new Promise((resolve) => { setTimeout(resolve, delayMs); });
    if (failing) throw new Error('Network request failed');
    return replyFrom({ version, molds, brands, plastics });
  }

  return Object.assign(standIn, {
    events: [],
    getVersion: () => answer(({ version }) => ({ version })),
    getSnapshot: () => answer((snapshot) => snapshot),
    search: (criteria) => answer((snapshot) => (
      { version: snapshot.version, ...searchCatalog(snapshot, criteria) }
    )),
    sendEvent: (event) => answer(() => { standIn.events.push(event); }),
  }, overrides);
}
