import { describe, expect, it } from 'vitest';

import {
  checkFlightNumber, formatNumber, splitFlight, stepFlightNumber, typeForSpeed,
} from '../src/index.js';

describe('checkFlightNumber', () => {
  it.each([
    ['speed', ['9', ' 9 ', '9.0', '9.', '9,', '09', '９', '\u00a09\u200b'], 9],
    ['speed', ['6,5', '6.5', '6.50', '6½', '6 ½'], 6.5],
    ['turn', ['-3', '−3', '–3', '—3', '‑3', '- 3', '－3'], -3],
    ['turn', ['-.5', '-,5', '−0.5', '-½'], -0.5],
    ['turn', ['+1'], 1],
    ['turn', ['-0', '−0.0', '0', 0, -0], 0],
  ])('reads %s %j as %d', (key, inputs, value) => {
    expect(inputs.map((input) => checkFlightNumber(key, input)))
      .toEqual(inputs.map(() => ({ value })));
  });

  it.each([
    ['speed', ['16', '0.5', '65', '15.3'], 'Speed must be from 1 to 15.'],
    ['glide', ['0', '8'], 'Glide must be from 1 to 7.'],
    ['turn', ['3'], 'Turn must be from −5 to +2. Did you mean −3?'],
    ['turn', ['6', '-6', '3.2'], 'Turn must be from −5 to +2.'],
    ['fade', ['-2'], 'Fade must be from 0 to 6. Did you mean 2?'],
    ['speed', ['7.3', '7,25'], 'Use steps of 0.5, like 7 or 7.5.'],
    ['turn', ['-0.2'], 'Use steps of 0.5, like −0.5 or 0.'],
    ['speed', ['', '  ', null], 'Enter a speed.'],
    ['speed', ['9abc', '1e1', '0x9', '1.2.3', '-', '.', '1 2', 'Infinity', NaN], 'Enter a number, like 9 or 6.5.'],
    ['turn', ['--1', '1-'], 'Enter a number, like −1 or 0.5.'],
  ])('refuses %s %j', (key, inputs, error) => {
    expect(inputs.map((input) => checkFlightNumber(key, input)))
      .toEqual(inputs.map(() => ({ error })));
  });
});

it.each([
  ['turn', '0', -1, '−0.5'],
  ['turn', '−0.5', 1, '0'],
  ['speed', '15', 1, '15'],
  ['fade', '0', -1, '0'],
  ['speed', '16', -1, '15'],
  ['speed', '16', 1, '15'],
  ['speed', '0', 1, '1'],
  ['speed', '7.3', 1, '7.5'],
  ['speed', '7.3', -1, '7'],
  ['glide', 'abc', 1, '4'],
])('steps %s from %s by %d to %s', (key, text, direction, expected) => {
  expect(formatNumber(stepFlightNumber(key, text, direction))).toBe(expected);
});

describe('splitFlight', () => {
  it.each([
    '12/5/-1/3', '12 | 5 | -1 | 3', '| 12 | 5 | −1 | 3 |', '12 5 -1 3', '12, 5, -1, 3', '12,5,-1,3',
    '12\t5\t–1\t3\n', '(12/5/-1/3)', '12.0;5.0;-1.0;3.0', 'Speed: 12, Glide: 5, Turn: -1, Fade: 3',
    'fade 3 turn -1 glide 5 speed 12', 'S12 G5 T-1 F3',
  ])('reads %j', (text) => {
    expect(splitFlight(text)).toEqual({ speed: '12', glide: '5', turn: '−1', fade: '3' });
  });

  it('keeps decimal commas, and leaves range checks to the fields', () => {
    expect(splitFlight('6,5 / 9 / -0,5 / 1.3')).toEqual({ speed: '6.5', glide: '9', turn: '−0.5', fade: '1.3' });
  });

  it.each(['12', '6,5', '12/5/-1', '12/5/-1/3/1.5', '6,5,5,-1,1', '12/5/x/3', '12-5-1-3', ''])('leaves %j alone', (text) => {
    expect(splitFlight(text)).toBeNull();
  });
});

it('suggests a type for any typed speed', () => {
  expect(['3', '3,5', '6.5', '9.5', '16', ''].map(typeForSpeed))
    .toEqual(['putter', 'midrange', 'fairway', 'distance', 'distance', 'midrange']);
});
