export * from './bagRules.js';
export * from './flight.js';
export * from './flightInput.js';
export * from './gaps.js';
export * from './plastics.js';
export * from './search/index.js';
export * from './sortDiscs.js';
export * from './words.js';
