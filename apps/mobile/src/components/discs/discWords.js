import { describeFlight, fullNameOf, labelOf } from '@bagwright/discs';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const brandAndTypeOf = (disc) => dotted(disc.brand, labelOf(disc.type));

export const entryDetailsOf = ({ color, plastic, weightGrams, notes }) => (
  dotted(color, plastic, weightGrams && `${weightGrams} g`, notes)
);

export const spokenDiscOf = (disc, ...extras) => (
  [fullNameOf(disc), disc.type, describeFlight(disc), ...extras].filter(Boolean).join(', ')
);

export const optionsOf = (ids) => ids.map((id) => ({ id, name: labelOf(id) }));
