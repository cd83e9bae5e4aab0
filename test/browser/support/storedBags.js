import { flightOf } from '@bagwright/discs';

const at = (minute) => new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();

/**
 * Stored text for bags given as `{ Tournament: [disc, …] }`. A disc is a mold's name, `{ mold }`
 * with details, or `{ custom: [name, speed, glide, turn, fade] }` with details.
 */
export default function storedBags(snapshot, contents) {
  const inventory = { bags: [], entries: [], customDiscs: [], lastBagId: null };

  function sourceOf({ mold: moldName, custom, brand = null }, id) {
    if (custom) {
      const [name, speed, glide, turn, fade] = custom;
      inventory.customDiscs.push({ id, name, brand, type: 'fairway', speed, glide, turn, fade });
      return { customDiscId: id, moldId: null };
    }
    const mold = snapshot.molds.find(({ name }) => name === moldName);
    return {
      customDiscId: null,
      moldId: mold.id,
      cachedName: mold.name,
      cachedBrand: snapshot.brands.find((each) => each.id === mold.brandId).name,
      cachedType: mold.type,
      cachedFlight: flightOf(mold),
    };
  }

  Object.entries(contents).forEach(([name, discs], position) => {
    const bagId = `bag-${position}`;
    const sort = { key: 'manual', descending: false };
    inventory.bags.push({ id: bagId, name, position, createdAt: at(0), sort });
    discs.map((disc) => (typeof disc === 'string' ? { mold: disc } : disc)).forEach((disc, sortIndex) => {
      const { color = null, plastic = null, weightGrams = null, notes = null } = disc;
      const number = inventory.entries.length;
      inventory.entries.push({
        id: `entry-${number}`,
        bagId,
        ...sourceOf(disc, `custom-${number}`),
        color,
        plastic,
        weightGrams,
        notes,
        discontinued: false,
        sortIndex,
        addedAt: at(number),
        photoUri: null,
      });
    });
  });

  const settings = { usageStatsEnabled: true, catalogCheckedAt: null };
  return JSON.stringify({ format: 1, inventory, settings });
}
