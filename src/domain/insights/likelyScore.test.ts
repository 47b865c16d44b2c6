import { createContent } from '../../../dev/testing/contentFixtures';
import { createExamFormat, EXAM_FORMAT_ID } from '../../../dev/testing/examBank';
import { COHORTS, measureCoverage } from '../../../dev/testing/scoreSimulation';
import { buildCatalog } from '../catalog';
import { MS_PER_DAY } from '../dates';
import { computeLikelyScore } from './likelyScore';

const NOW = 100 * MS_PER_DAY;
const SETS = ['ethics', 'torts'].map((id) => ({
  id,
  areaId: id,
  termCount: 50,
  tfCount: 50,
  mcqCount: 200,
}));

function createAnswers(idPrefix, count, correctCount, ageDays = 0) {
  return Array.from({ length: count }, (_, index) => ({
    itemId: `${idPrefix}-${index + 1}`,
    correct: index < correctCount,
    answeredAt: NOW - ageDays * MS_PER_DAY,
  }));
}

function computeScore(answers, weights = { ethics: 1 }) {
  const catalog = buildCatalog(createContent(SETS, { examFormats: [createExamFormat(weights)] }));
  return computeLikelyScore(catalog, answers, EXAM_FORMAT_ID, NOW);
}

test('the range appears at 40 answers', () => {
  expect(computeScore(createAnswers('ethics-mcq', 39, 30))).toEqual({
    status: 'needsAnswers',
    missingCount: 1,
  });
  expect(computeScore(createAnswers('ethics-mcq', 40, 30))).toEqual({
    status: 'ready',
    lowPct: 63,
    highPct: 87,
    answerCount: 40,
  });
});

test.each([
  ['terms', createAnswers('ethics-term', 50, 50)],
  ['true/false statements', createAnswers('ethics-tf', 50, 50)],
  ['removed items', createAnswers('removed-mcq', 50, 50)],
  ['an area outside the exam', createAnswers('torts-mcq', 50, 50)],
  ['questions more than 30 days ago', createAnswers('ethics-mcq', 50, 50, 31)],
])('answers to %s are no evidence', (_name, answers) => {
  expect(computeScore(answers)).toEqual({ status: 'needsAnswers', missingCount: 40 });
});

test('answers from half of the exam are not enough', () => {
  const score = computeScore(createAnswers('ethics-mcq', 200, 150), { ethics: 1, torts: 1 });
  expect(score).toEqual({ status: 'needsAreas' });
});

test("areas are weighted by the learner's exam", () => {
  const answers = [
    ...createAnswers('ethics-mcq', 200, 180),
    ...createAnswers('torts-mcq', 200, 100),
  ];
  expect(computeScore(answers, { ethics: 9, torts: 1 }).lowPct).toBeGreaterThan(78);
  expect(computeScore(answers, { ethics: 1, torts: 9 }).highPct).toBeLessThan(62);
});

test('recent answers count more than old ones', () => {
  const answers = [
    ...createAnswers('ethics-mcq', 100, 40, 25),
    ...createAnswers('ethics-mcq', 100, 90),
  ];
  expect(computeScore(answers).lowPct).toBeGreaterThan(80);
});

test('the range widens as its evidence ages', () => {
  const fresh = computeScore(createAnswers('ethics-mcq', 100, 70));
  const aged = computeScore(createAnswers('ethics-mcq', 100, 70, 20));
  expect(aged.highPct - aged.lowPct).toBeGreaterThan(fresh.highPct - fresh.lowPct);
});

test('all answers right or all wrong still give a range within 0 to 100', () => {
  expect(computeScore(createAnswers('ethics-mcq', 40, 40))).toMatchObject({
    lowPct: 95,
    highPct: 100,
  });
  expect(computeScore(createAnswers('ethics-mcq', 40, 0))).toMatchObject({ lowPct: 0, highPct: 5 });
});

test.each(COHORTS)('the range holds the true score of 85 to 95% of learners: $name', (cohort) => {
  const { shownCount, coveragePct } = measureCoverage(cohort, 1000, 77);
  expect(shownCount).toBeGreaterThan(500);
  expect(coveragePct).toBeGreaterThanOrEqual(85);
  expect(coveragePct).toBeLessThanOrEqual(95);
});
