import {
  FLIGHT_KEYS,
  checkCustomDisc,
  checkEntryDetails,
  formatNumber,
  speedBandOf,
  splitFlight,
  typeForSpeed,
} from '@bagwright/discs';

export const DETAIL_FIELDS = ['color', 'weightGrams', 'plastic', 'notes'];

export const detailTextsOf = (details) => (
  Object.fromEntries(DETAIL_FIELDS.map((name) => [name, String(details[name] ?? '')]))
);

// A type of null follows the speed.
export const discTextsOf = (disc) => ({
  name: disc.name,
  brand: disc.brand ?? '',
  type: disc.type && disc.type !== speedBandOf(disc).type ? disc.type : null,
  ...Object.fromEntries(FLIGHT_KEYS.map((key) => [key, formatNumber(disc[key])])),
});

export const customDiscOf = (values) => ({
  ...values,
  type: values.type ?? typeForSpeed(values.speed),
});

export const entryErrorsOf = (values, isCustom) => ({
  ...(isCustom && checkCustomDisc(customDiscOf(values)).errors),
  ...checkEntryDetails(values).errors,
});

/** Spreads a whole flight, written in any one of the four fields, over all four. */
export const spreadFlight = (values) => (
  Object.assign({ ...values }, ...FLIGHT_KEYS.map((key) => splitFlight(values[key] ?? '')))
);
