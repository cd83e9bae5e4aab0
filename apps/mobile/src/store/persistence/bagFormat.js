import { SORT_KEYS } from '@bagwright/discs';

import { idsOf, isFlight, isListOf, isNamed, isText, isType } from '../shapes';
import migrations from './migrations';

const currentFormat = () => migrations.length + 1;

const isOptionalText = (value) => value === null || isText(value);
const isBag = (bag) => isNamed(bag) && SORT_KEYS.includes(bag.sort?.key);
const isCustomDisc = (disc) => (
  isNamed(disc) && isOptionalText(disc.brand) && isType(disc.type) && isFlight(disc)
);
const hasCachedMold = (entry) => (
  [entry.moldId, entry.cachedName, entry.cachedBrand].every(isText)
  && isType(entry.cachedType) && isFlight(entry.cachedFlight)
);

function isWhole({ inventory, settings }) {
  const { bags, customDiscs, entries } = inventory ?? {};
  if (!isListOf(bags, isBag) || !isListOf(customDiscs, isCustomDisc)) return false;
  const [bagIds, customDiscIds] = [bags, customDiscs].map(idsOf);
  return typeof settings?.usageStatsEnabled === 'boolean' && isListOf(entries, (entry) => (
    isText(entry.id) && bagIds.has(entry.bagId) && Number.isInteger(entry.sortIndex)
    && [entry.color, entry.plastic, entry.notes].every(isOptionalText)
    && (entry.customDiscId ? customDiscIds.has(entry.customDiscId) : hasCachedMold(entry))
  ));
}

export const encodeBags = ({ inventory, settings }) => (
  JSON.stringify({ format: currentFormat(), inventory, settings })
);

/** Stored text as `{ saved }`, or as `{ problem }` when it can't be opened whole. */
export function decodeBags(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return { problem: 'damaged' };
  }
  if (!Number.isInteger(stored?.format) || stored.format < 1) return { problem: 'damaged' };
  if (stored.format > currentFormat()) return { problem: 'newer' };

  try {
    const { inventory, settings } = migrations.slice(stored.format - 1)
      .reduce((data, migrate) => migrate(data), stored);
    const saved = { inventory, settings };
    return isWhole(saved) ? { saved } : { problem: 'damaged' };
  } catch {
    return { problem: 'migration' };
  }
}
