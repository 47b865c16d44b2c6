import { type Catalog, getAreaItems } from '../../src/domain/catalog';
import { sumBy } from '../../src/domain/collections';
import { MS_PER_DAY } from '../../src/domain/dates';
import { computeAreaShares } from '../../src/domain/insights/areaShares';
import { computeLikelyScore } from '../../src/domain/insights/likelyScore';
import type { UnrehearsedAnswer } from '../../src/domain/progressSummary';
import type { Random } from '../../src/domain/random';
import { createExamBank, EXAM_FORMAT_ID } from './examBank';
import { createSeededRandom } from './seededRandom';

/** As many as the progress summary keeps. */
const KEPT_ANSWER_COUNT = 600;

export interface Cohort {
  name: string;
  /** The range of a learner's gain per day, in log-odds: 0.01 is about 1.5 points a week. */
  dailyGain: [number, number];
  /** The higher, the more a learner's answers come from a few areas. */
  areaSkew: number;
}

export const COHORTS: Cohort[] = [
  { name: 'steady', dailyGain: [0, 0], areaSkew: 1 },
  { name: 'improving', dailyGain: [0.005, 0.02], areaSkew: 1 },
  { name: 'improving fast', dailyGain: [0.02, 0.03], areaSkew: 1 },
  { name: 'improving, uneven practice', dailyGain: [0.005, 0.02], areaSkew: 4 },
];

function simulateLearner(catalog: Catalog, cohort: Cohort, random: Random) {
  const drawBetween = (min: number, max: number) => min + random() * (max - min);
  const ability = drawBetween(-0.4, 1.2);
  const dailyGain = drawBetween(...cohort.dailyGain);
  const dayCount = Math.round(drawBetween(5, 60));
  const answersPerDay = drawBetween(3, 25);
  const areas = [...computeAreaShares(catalog, EXAM_FORMAT_ID)].map(([areaId, share]) => {
    const offset = drawBetween(-0.8, 0.8);
    return {
      share,
      questions: getAreaItems(catalog, areaId).filter((item) => item.kind === 'mcq'),
      frequency: random() ** cohort.areaSkew,
      getAccuracy: (day: number) => 1 / (1 + Math.exp(-(ability + offset + dailyGain * day))),
    };
  });
  const totalFrequency = sumBy(areas, ({ frequency }) => frequency);
  const answers = areas.flatMap(({ questions, frequency, getAccuracy }) =>
    Array.from(
      { length: Math.round((dayCount * answersPerDay * frequency) / totalFrequency) },
      (_, index): UnrehearsedAnswer => {
        const day = drawBetween(0, dayCount);
        const itemId = questions[index % questions.length]?.id ?? '';
        return { itemId, correct: random() < getAccuracy(day), answeredAt: day * MS_PER_DAY };
      },
    ),
  );
  answers.sort((left, right) => left.answeredAt - right.answeredAt);
  return {
    answers: answers.slice(-KEPT_ANSWER_COUNT),
    now: dayCount * MS_PER_DAY,
    truePct: 100 * sumBy(areas, (area) => area.share * area.getAccuracy(dayCount)),
  };
}

/** Among the simulated learners who are shown a range: how often it holds their true score. */
export function measureCoverage(cohort: Cohort, learnerCount: number, seed: number) {
  const catalog = createExamBank();
  const random = createSeededRandom(seed);
  const ranges = Array.from({ length: learnerCount }).flatMap(() => {
    const { answers, now, truePct } = simulateLearner(catalog, cohort, random);
    const score = computeLikelyScore(catalog, answers, EXAM_FORMAT_ID, now);
    if (score.status !== 'ready') return [];
    const { lowPct, highPct } = score;
    return { isCovered: lowPct <= truePct && truePct <= highPct, width: highPct - lowPct };
  });
  return {
    shownCount: ranges.length,
    coveragePct: (100 * ranges.filter(({ isCovered }) => isCovered).length) / ranges.length,
    meanWidth: sumBy(ranges, ({ width }) => width) / ranges.length,
  };
}
