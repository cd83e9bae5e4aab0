export const FLIGHT_KEYS = ['speed', 'glide', 'turn', 'fade'];
export const FLIGHT_STEP = 0.5;
export const FLIGHT_RANGES = {
  speed: { label: 'Speed', min: 1, max: 15 },
  glide: { label: 'Glide', min: 1, max: 7 },
  turn: { label: 'Turn', min: -5, max: 2 },
  fade: { label: 'Fade', min: 0, max: 6 },
};

export const DISC_TYPES = ['putter', 'midrange', 'fairway', 'distance'];
export const STABILITY_CLASSES = ['understable', 'neutral', 'overstable'];

// `min` and `max` are the true edges: a half speed between two bands belongs to the faster one.
export const SPEED_BANDS = [
  { label: '1–3', name: 'Putter', min: 1, max: 3, type: 'putter' },
  { label: '4–6', name: 'Midrange', min: 3.5, max: 6, type: 'midrange' },
  { label: '7–9', name: 'Fairway', min: 6.5, max: 9, type: 'fairway' },
  { label: '10–12', name: 'Distance', min: 9.5, max: 12, type: 'distance' },
  { label: '13–15', name: 'Max distance', min: 12.5, max: 15, type: 'distance' },
];

export const flightOf = ({ speed, glide, turn, fade }) => ({ speed, glide, turn, fade });

export const stabilityOf = ({ turn, fade }) => turn + fade;

export function stabilityClassOf(flight) {
  const stability = stabilityOf(flight);
  if (stability < 0) return 'understable';
  return stability > 1.5 ? 'overstable' : 'neutral';
}

export const speedBandOf = ({ speed }) => SPEED_BANDS.find((band) => speed <= band.max);

// A real minus sign; String() already turns −0 into "0".
export const formatNumber = (value) => String(value).replace('-', '−');

export function formatRange(key, min = FLIGHT_RANGES[key].min, max = FLIGHT_RANGES[key].max) {
  const signed = (value) => (key === 'turn' && value > 0 ? `+${value}` : formatNumber(value));
  return min === max ? signed(min) : `${signed(min)} to ${signed(max)}`;
}
