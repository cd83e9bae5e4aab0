import { SPEED_BANDS, STABILITY_CLASSES, speedBandOf, stabilityClassOf } from './flight.js';

function statusOf(discs, inSpan) {
  if (discs.length > 0) return 'filled';
  return inSpan ? 'gap' : 'outside';
}

/**
 * Sorts discs into speed bands (rows) and stability classes (cells). An empty cell is a gap when
 * its band lies from the slowest to the fastest band that holds a disc, both included.
 */
export function buildGapReport(discs) {
  const byBand = SPEED_BANDS.map((band) => discs.filter((disc) => speedBandOf(disc) === band));
  const held = byBand.map((inBand) => inBand.length > 0);

  const rows = SPEED_BANDS.map((band, index) => {
    const inSpan = index >= held.indexOf(true) && index <= held.lastIndexOf(true);
    const cells = STABILITY_CLASSES.map((stability) => {
      const inCell = byBand[index].filter((disc) => stabilityClassOf(disc) === stability);
      return { band, stability, discs: inCell, status: statusOf(inCell, inSpan) };
    });
    return { band, inSpan, count: byBand[index].length, cells };
  });

  const gapCount = rows.flatMap((row) => row.cells).filter((cell) => cell.status === 'gap').length;
  return { rows, gapCount, total: discs.length };
}

/** The cell of a report in which a flight lands. */
export const cellOf = (report, flight) => report.rows
  .find((row) => row.band === speedBandOf(flight)).cells
  .find((cell) => cell.stability === stabilityClassOf(flight));
