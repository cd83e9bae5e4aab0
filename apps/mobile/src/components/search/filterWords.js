import { FLIGHT_KEYS, FLIGHT_RANGES, formatRange } from '@bagwright/discs';

export const describeRanges = (ranges) => FLIGHT_KEYS.filter((key) => ranges[key]).map((key) => (
  { key, label: `${FLIGHT_RANGES[key].label} ${formatRange(key, ...ranges[key])}` }
));
