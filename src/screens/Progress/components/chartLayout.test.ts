import fc from 'fast-check';

import { AXIS_WIDTH, CHART_HEIGHT, computeChartLayout } from './chartLayout';

test('every point lies inside the chart, for 1 to 200 scores', () => {
  const scoreList = fc.array(fc.nat(100), { minLength: 1, maxLength: 200, size: 'max' });
  const property = fc.property(scoreList, fc.integer({ min: 250, max: 600 }), (scores, width) => {
    const { getX, getY } = computeChartLayout(scores, width);
    return scores.every(
      (score, index) =>
        getX(index) > AXIS_WIDTH &&
        getX(index) < width &&
        getY(score) > 0 &&
        getY(score) < CHART_HEIGHT,
    );
  });
  fc.assert(property, {
    seed: 1,
    examples: [
      [[0], 250],
      [[100], 250],
    ],
  });
});
