import { type Catalog, getItemAreaId } from '../catalog';
import { groupBy, sumBy } from '../collections';
import { MS_PER_DAY } from '../dates';
import type { UnrehearsedAnswer } from '../progressSummary';
import { computeAreaShares } from './areaShares';

export type LikelyScore =
  | { status: 'ready'; lowPct: number; highPct: number; answerCount: number }
  | { status: 'needsAnswers'; missingCount: number }
  | { status: 'needsAreas' };

interface Evidence {
  areaId: string;
  correct: boolean;
  ageDays: number;
  weight: number;
}

interface AreaSample {
  share: number;
  answers: Evidence[];
}

export const MIN_ANSWER_COUNT = 40;
const MIN_AREA_ANSWER_COUNT = 2;
/** The areas that have `MIN_AREA_ANSWER_COUNT` answers must make up this share of the exam. */
const MIN_SAMPLED_SHARE = 0.6;
export const MAX_AGE_DAYS = 30;
const HALF_LIFE_DAYS = 5;
/** The number of answers at which an area's own accuracy counts as much as the overall one. */
const POOLING_ANSWER_COUNT = 20;
/** The standard deviation of the change in a learner's true score per day. */
const DRIFT_PER_DAY = 0.003;
const Z_SCORE_90 = 1.645;

function listEvidence(catalog: Catalog, answers: UnrehearsedAnswer[], now: number): Evidence[] {
  return answers.flatMap(({ itemId, correct, answeredAt }) => {
    const item = catalog.itemsById.get(itemId);
    const ageDays = Math.max(0, now - answeredAt) / MS_PER_DAY;
    if (item?.kind !== 'mcq' || ageDays > MAX_AGE_DAYS) return [];
    const weight = 0.5 ** (ageDays / HALF_LIFE_DAYS);
    return { areaId: getItemAreaId(catalog, item), correct, ageDays, weight };
  });
}

function averageByWeight(answers: Evidence[], getValue: (answer: Evidence) => number): number {
  const totalWeight = sumBy(answers, ({ weight }) => weight);
  return sumBy(answers, (answer) => answer.weight * getValue(answer)) / totalWeight;
}

/** `reliability`, from 0 to 1, is how far the area's own accuracy is trusted. */
function summarizeArea({ share, answers }: AreaSample) {
  if (answers.length === 0) return { share, accuracy: 0, reliability: 0 };
  // Kish's effective sample size of weighted answers.
  const effectiveCount =
    sumBy(answers, ({ weight }) => weight) ** 2 / sumBy(answers, ({ weight }) => weight ** 2);
  return {
    share,
    accuracy: averageByWeight(answers, ({ correct }) => Number(correct)),
    reliability: effectiveCount / (effectiveCount + POOLING_ANSWER_COUNT),
  };
}

/** A normal hierarchical model: each area is partially pooled with the mean of all areas. */
function estimateScore(samples: AreaSample[]): { mean: number; variance: number } {
  const areas = samples.map(summarizeArea);
  const totalReliability = sumBy(areas, (area) => area.reliability);
  const pooledAccuracy =
    sumBy(areas, (area) => area.reliability * area.accuracy) / totalReliability;
  const pooledShare = sumBy(areas, (area) => area.share * (1 - area.reliability));
  const mean =
    sumBy(areas, (area) => area.share * area.reliability * area.accuracy) +
    pooledShare * pooledAccuracy;

  // As in the Agresti-Coull interval, two answers of each outcome keep the variance above 0.
  const answerCount = sumBy(samples, ({ answers }) => answers.length);
  const adjustedMean = (mean * answerCount + 2) / (answerCount + 4);
  const areaVariance = (adjustedMean * (1 - adjustedMean)) / POOLING_ANSWER_COUNT;
  const unexplainedShare = sumBy(areas, (area) => area.share ** 2 * (1 - area.reliability));
  return {
    mean,
    variance: areaVariance * (unexplainedShare + pooledShare ** 2 / totalReliability),
  };
}

/** The 90% range of the learner's score on this catalog's questions, weighted as the exam is. */
export function computeLikelyScore(
  catalog: Catalog,
  unrehearsedAnswers: UnrehearsedAnswer[],
  formatId: string | null,
  now: number,
): LikelyScore {
  const evidence = groupBy(listEvidence(catalog, unrehearsedAnswers, now), ({ areaId }) => areaId);
  const samples = [...computeAreaShares(catalog, formatId)].map(([areaId, share]) => ({
    share,
    answers: evidence.get(areaId) ?? [],
  }));
  const answers = samples.flatMap((sample) => sample.answers);
  if (answers.length < MIN_ANSWER_COUNT) {
    return { status: 'needsAnswers', missingCount: MIN_ANSWER_COUNT - answers.length };
  }
  const sampledAreas = samples.filter((sample) => sample.answers.length >= MIN_AREA_ANSWER_COUNT);
  if (sumBy(sampledAreas, ({ share }) => share) < MIN_SAMPLED_SHARE)
    return { status: 'needsAreas' };

  const { mean, variance } = estimateScore(samples);
  const drift = DRIFT_PER_DAY * averageByWeight(answers, ({ ageDays }) => ageDays);
  const margin = Z_SCORE_90 * Math.sqrt(variance + drift ** 2);
  return {
    status: 'ready',
    lowPct: Math.round(Math.max(0, mean - margin) * 100),
    highPct: Math.round(Math.min(1, mean + margin) * 100),
    answerCount: answers.length,
  };
}
