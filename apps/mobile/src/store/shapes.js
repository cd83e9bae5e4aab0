import { DISC_TYPES, FLIGHT_KEYS, FLIGHT_RANGES } from '@bagwright/discs';

// These check what screens rely on, not the forms' limits, which a later release may change.

export const isText = (value) => typeof value === 'string';
export const isListOf = (list, isItem) => (
  Array.isArray(list) && list.every((item) => item !== null && isItem(item))
);
export const isNamed = (item) => isText(item.id) && isText(item.name);
export const isType = (type) => DISC_TYPES.includes(type);
export const isFlight = (flight) => (
  FLIGHT_KEYS.every((key) => Number.isFinite(flight?.[key]))
  && flight.speed <= FLIGHT_RANGES.speed.max
);
export const idsOf = (items) => new Set(items.map((item) => item.id));

function hasMoldsWithBrands(reply) {
  if (!Number.isInteger(reply?.version) || !isListOf(reply.brands, isNamed)) return false;
  const brandIds = idsOf(reply.brands);
  return isListOf(reply.molds, (mold) => (
    isNamed(mold) && brandIds.has(mold.brandId) && isType(mold.type) && isFlight(mold)
    && isListOf(mold.plastics, isText)
  ));
}

export const isSearchReply = (reply) => hasMoldsWithBrands(reply) && Number.isInteger(reply.total);

export const isSnapshot = (snapshot) => (
  hasMoldsWithBrands(snapshot) && snapshot.molds.length > 0 && isListOf(snapshot.plastics, isNamed)
);
