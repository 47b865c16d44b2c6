import { PRACTICE_TARGET_PCT } from '../../../domain/exams/results';

export const CHART_HEIGHT = 132;
/** The space on the left for the axis labels. */
export const AXIS_WIDTH = 30;

const PADDING = 9;
const MAX_FLOOR_PCT = 40;
const MIN_MARKER_SPACING = 12;

/** Spaces `scores` evenly, on an axis that runs from 40, or from below the lowest score, to 100. */
export function computeChartLayout(scores: number[], width: number) {
  const floorPct = Math.min(MAX_FLOOR_PCT, Math.floor(Math.min(...scores) / 10) * 10);
  const left = AXIS_WIDTH + PADDING;
  const span = width - PADDING - left;
  const step = span / Math.max(1, scores.length - 1);
  return {
    tickPcts: [100, PRACTICE_TARGET_PCT, floorPct],
    /** Markers would overlap. */
    isDense: step < MIN_MARKER_SPACING,
    getX: (index: number) => left + (scores.length === 1 ? span / 2 : index * step),
    getY: (scorePct: number) =>
      PADDING + ((100 - scorePct) / (100 - floorPct)) * (CHART_HEIGHT - 2 * PADDING),
  };
}
