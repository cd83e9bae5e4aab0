import { expect, it } from 'vitest';

import {
  buildGapReport, checkCustomDisc, formatNumber, speedBandOf, stabilityClassOf,
} from '../src/index.js';

const halves = (min, max) => Array.from({ length: (max - min) * 2 + 1 }, (_, i) => min + i / 2);
const statuses = (report) => report.rows.map((row) => row.cells.map((cell) => cell.status).join(' '));

it('validates all 73,515 flights and puts each in exactly one cell', () => {
  const discs = halves(1, 15).flatMap((speed) => halves(1, 7).flatMap((glide) => (
    halves(-5, 2).flatMap((turn) => halves(0, 6).map((fade) => (
      checkCustomDisc({ name: 'Proto', type: 'putter', speed, glide, turn: formatNumber(turn), fade }).value
    )))
  )));
  expect(discs.filter(Boolean)).toHaveLength(73_515);

  const { rows } = buildGapReport(discs);
  const placed = rows.flatMap((row) => row.cells).flatMap((cell) => cell.discs);
  expect([placed.length, new Set(placed).size]).toEqual([73_515, 73_515]);
  expect(rows.map((row) => row.count)).toEqual([12_675, 15_210, 15_210, 15_210, 15_210]);
});

it.each([
  [-1.5, 1, 'understable'], [-1, 1, 'neutral'], [0, 0, 'neutral'], [0, 1.5, 'neutral'], [-1, 3, 'overstable'],
])('classes turn %d and fade %d as %s', (turn, fade, expected) => {
  expect(stabilityClassOf({ turn, fade })).toBe(expected);
});

it.each([
  [1, '1–3'], [3, '1–3'], [3.5, '4–6'], [6, '4–6'], [6.5, '7–9'], [9, '7–9'],
  [9.5, '10–12'], [12, '10–12'], [12.5, '13–15'], [15, '13–15'],
])('puts speed %d in band %s', (speed, label) => {
  expect(speedBandOf({ speed, type: 'putter' }).label).toBe(label);
});

it('flags empty cells from the slowest to the fastest band, both included', () => {
  const report = buildGapReport([{ speed: 4, turn: 0, fade: 1 }, { speed: 11, turn: -1, fade: 3 }]);
  expect(statuses(report)).toEqual([
    'outside outside outside', 'gap filled gap', 'gap gap gap', 'gap gap filled', 'outside outside outside',
  ]);
  expect(report.gapCount).toBe(7);
});

it('finds no gaps in an empty bag', () => {
  expect(buildGapReport([])).toMatchObject({ gapCount: 0, total: 0 });
});
