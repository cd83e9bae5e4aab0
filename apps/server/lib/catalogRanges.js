import { FLIGHT_RANGES } from '@bagwright/discs';

// A few real molds are rated at glide 0, below what a custom disc may have.
export const CATALOG_RANGES = { ...FLIGHT_RANGES, glide: { ...FLIGHT_RANGES.glide, min: 0 } };
