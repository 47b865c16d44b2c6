import fc from 'fast-check';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createExamFormat, EXAM_FORMAT_ID } from '../../../dev/testing/examBank';
import { createExamSummary } from '../../../dev/testing/examSummaryFixtures';
import { buildCatalog } from '../catalog';
import { toLocalDate } from '../dates';
import { applyAnswer, getStats } from '../itemStats';
import { createEmptySummary } from '../progressSummary';
import { buildDailyPlan, estimateSeconds } from './dailyPlan';
import { buildSyllabus } from './syllabus';

const getTimestamp = (day, hour = 12) => new Date(2027, 2, 10 + day, hour).getTime();
const getDate = (day) => toLocalDate(getTimestamp(day));

/** Day 0 is today. Ten minutes hold 15 multiple-choice questions. */
function createLearner(sets, format = undefined) {
  const catalog = buildCatalog(createContent(sets, { examFormats: format ? [format] : [] }));
  const summary = createEmptySummary();
  return {
    summary,
    items: catalog.items,
    answerItems(items, correct, day, hour = 12) {
      for (const { id } of items) {
        const stats = getStats(summary.statsByItemId, id);
        summary.statsByItemId.set(id, applyAnswer(stats, correct, getTimestamp(day, hour)));
      }
    },
    buildPlan({ hasPremium = false, ...settings } = {}) {
      const syllabus = buildSyllabus(catalog, format ? EXAM_FORMAT_ID : null, hasPremium);
      const defaults = { today: getDate(0), examDate: null, dailyMinutes: 10 };
      return buildDailyPlan(syllabus, summary, { ...defaults, ...settings });
    },
  };
}

const ONE_SET = [{ id: 'fees', mcqCount: 200 }];
const TWO_AREAS = [
  { id: 'fees', areaId: 'ethics', mcqCount: 200 },
  { id: 'duty', areaId: 'torts', mcqCount: 200 },
];
const countFromSet = (plan, setId) =>
  plan.remainingItems.filter((item) => item.setId === setId).length;

test('a first day fills the minutes with new items', () => {
  expect(createLearner(ONE_SET).buildPlan()).toMatchObject({
    reviewCount: 0,
    newCount: 15,
    remainingMinutes: 10,
  });
});

test('terms, statements and questions alternate', () => {
  const plan = createLearner([{ id: 'fees', termCount: 9, tfCount: 9, mcqCount: 9 }]).buildPlan();
  expect(plan.remainingItems.slice(0, 3).map(({ kind }) => kind)).toEqual(['term', 'tf', 'mcq']);
});

test('a missed item is due after two days, before any new item', () => {
  const learner = createLearner(ONE_SET);
  learner.answerItems([learner.items[50]], false, -2, 23);
  learner.answerItems([learner.items[51]], false, -1, 1);
  learner.answerItems([learner.items[52]], true, -2);
  const plan = learner.buildPlan();
  expect(plan).toMatchObject({ reviewCount: 1, newCount: 14 });
  expect(plan.remainingItems[0]).toBe(learner.items[50]);
});

test('an item that was missed once is reviewed before one that was missed three times', () => {
  const learner = createLearner(ONE_SET);
  const [repeatedItem, singleItem] = learner.items;
  [-9, -7, -5].forEach((day) => learner.answerItems([repeatedItem], false, day));
  learner.answerItems([singleItem], false, -5);
  expect(learner.buildPlan().remainingItems.slice(0, 2)).toEqual([singleItem, repeatedItem]);
});

test('a heavier area gets more of the new items', () => {
  const plan = createLearner(TWO_AREAS, createExamFormat({ ethics: 2, torts: 3 }, 5)).buildPlan();
  expect(countFromSet(plan, 'duty')).toBe(12);
});

test('of two areas of equal weight, the one with fewer items gets more of the new items', () => {
  const sets = [TWO_AREAS[0], { id: 'duty', areaId: 'torts', mcqCount: 100 }];
  const plan = createLearner(sets, createExamFormat({ ethics: 1, torts: 1 }, 2)).buildPlan();
  expect(countFromSet(plan, 'duty')).toBe(12);
});

test('a weaker area gets more of the new items', () => {
  const learner = createLearner(TWO_AREAS);
  learner.answerItems(learner.items.slice(0, 2), true, -1);
  learner.answerItems(learner.items.slice(200, 202), false, -1);
  expect(countFromSet(learner.buildPlan(), 'duty')).toBe(12);
});

test('an area that the exam does not test is left out', () => {
  const plan = createLearner(TWO_AREAS, createExamFormat({ torts: 1 })).buildPlan();
  expect(countFromSet(plan, 'fees')).toBe(0);
});

test('locked items are planned only with Premium', () => {
  const learner = createLearner([{ id: 'fees', mcqCount: 5, isPremium: true }]);
  expect(learner.buildPlan()).toMatchObject({ newCount: 0, extraItems: [] });
  expect(learner.buildPlan({ hasPremium: true }).newCount).toBe(5);
});

test('a term that cannot be asked does not keep the plan from being finished', () => {
  expect(createLearner([{ id: 'fees', termCount: 1, mcqCount: 2 }]).buildPlan().newCount).toBe(2);
});

test('an answer from a clock that was set ahead does not complete the plan', () => {
  const learner = createLearner(ONE_SET);
  learner.answerItems(learner.items.slice(0, 15), true, 300);
  expect(learner.buildPlan().remainingItems).toEqual(learner.items.slice(15, 30));
});

test('after a week away, the reviews that do not fit are deferred', () => {
  const learner = createLearner(ONE_SET);
  learner.answerItems(learner.items.slice(0, 40), false, -8);
  expect(learner.buildPlan()).toMatchObject({
    reviewCount: 15,
    newCount: 0,
    deferredReviewCount: 25,
  });
});

test('with no new item left, items that were not seen for ten days fill the time', () => {
  const learner = createLearner([{ id: 'fees', mcqCount: 8 }]);
  learner.answerItems(learner.items.slice(0, 5), true, -10);
  learner.answerItems(learner.items.slice(5), true, -9);
  expect(learner.buildPlan().remainingItems).toEqual(learner.items.slice(0, 5));
});

describe('with an exam date', () => {
  test('a missed item is due after 14 days', () => {
    const learner = createLearner(ONE_SET);
    learner.answerItems([learner.items[50]], false, -14);
    learner.answerItems([learner.items[51]], false, -13);
    const plan = learner.buildPlan({ examDate: getDate(30) });
    expect(plan).toMatchObject({ reviewCount: 1, deferredReviewCount: 0 });
    expect(plan.remainingItems[0]).toBe(learner.items[50]);
  });

  test('with no new item left, a missed item is planned after two days', () => {
    const learner = createLearner([{ id: 'fees', mcqCount: 3 }]);
    learner.answerItems(learner.items, false, -2);
    expect(learner.buildPlan({ examDate: getDate(30) }).remainingItems).toEqual(learner.items);
  });

  test('in the last ten days, a missed item is due after two days', () => {
    const learner = createLearner(ONE_SET);
    learner.answerItems(learner.items.slice(0, 20), false, -2);
    expect(learner.buildPlan({ examDate: getDate(10) })).toMatchObject({
      reviewCount: 15,
      deferredReviewCount: 5,
    });
  });

  test('the last ten days are for review', () => {
    const learner = createLearner(ONE_SET);
    learner.answerItems(learner.items.slice(0, 100), true, -20);
    expect(learner.buildPlan({ examDate: getDate(11) })).toMatchObject({
      reviewCount: 0,
      newCount: 15,
    });
    expect(learner.buildPlan({ examDate: getDate(10) })).toMatchObject({
      reviewCount: 15,
      newCount: 0,
    });
  });

  test('a late starter gets new items, and is told that not all of them fit', () => {
    expect(createLearner(ONE_SET).buildPlan({ examDate: getDate(3) })).toMatchObject({
      newCount: 15,
      uncoveredCount: 167,
    });
  });

  test('everything fits before a distant exam', () => {
    expect(createLearner(ONE_SET).buildPlan({ examDate: getDate(60) }).uncoveredCount).toBe(0);
  });

  test('a date that has passed is ignored', () => {
    const learner = createLearner(ONE_SET);
    expect(learner.buildPlan({ examDate: getDate(-1) })).toEqual(learner.buildPlan());
  });
});

describe('the reserve for mock exams', () => {
  const SETS = [
    { id: 'fees', mcqCount: 20 },
    { id: 'trust', mcqCount: 20 },
  ];
  const buildFullPlan = (learner) => learner.buildPlan({ dailyMinutes: 90 });

  test('holds two exams of questions, from every set', () => {
    const plan = buildFullPlan(createLearner(SETS, createExamFormat({ ethics: 1 }, 5)));
    expect([countFromSet(plan, 'fees'), countFromSet(plan, 'trust')]).toEqual([15, 15]);
  });

  test('takes at most half of a small bank', () => {
    expect(buildFullPlan(createLearner(SETS, createExamFormat({ ethics: 1 }, 120))).newCount).toBe(
      20,
    );
  });

  test('shrinks from the day after a mock exam', () => {
    const learner = createLearner(SETS, createExamFormat({ ethics: 1 }, 5));
    learner.summary.exams.push(
      createExamSummary(getTimestamp(-2)),
      createExamSummary(getTimestamp(-1), { formatId: EXAM_FORMAT_ID }),
      createExamSummary(getTimestamp(0), { formatId: EXAM_FORMAT_ID }),
    );
    expect(buildFullPlan(learner).newCount).toBe(35);
  });
});

describe('for any history', () => {
  const SETS = ['ethics', 'torts'].map((areaId) => ({
    id: areaId,
    areaId,
    termCount: 10,
    tfCount: 5,
    mcqCount: 15,
  }));
  const answer = fc.record({ index: fc.nat(59), correct: fc.boolean() });
  const history = fc.array(fc.tuple(fc.integer({ min: -40, max: -1 }), answer), { size: 'medium' });
  const settings = fc.record({
    dailyMinutes: fc.integer({ min: 1, max: 30 }),
    examDate: fc.option(fc.integer({ min: -2, max: 30 }).map(getDate)),
  });

  function replayHistory(entries) {
    const learner = createLearner(SETS, createExamFormat({ ethics: 2, torts: 1 }, 6));
    for (const [day, { index, correct }] of [...entries].sort(([left], [right]) => left - right)) {
      learner.answerItems([learner.items[index]], correct, day);
    }
    return learner;
  }

  test('the plan fits the minutes and repeats no item', () => {
    const property = fc.property(history, settings, (entries, planSettings) => {
      const { remainingItems, extraItems } = replayHistory(entries).buildPlan(planSettings);
      expect(estimateSeconds(remainingItems)).toBeLessThanOrEqual(planSettings.dailyMinutes * 60);
      expect(new Set([...remainingItems, ...extraItems]).size).toBe(
        remainingItems.length + extraItems.length,
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test("today's answers only remove their own items from the plan", () => {
    const property = fc.property(
      history,
      settings,
      fc.array(answer, { size: 'medium' }),
      (entries, planSettings, answers) => {
        const learner = replayHistory(entries);
        const { reviewCount, newCount, uncoveredCount, remainingItems } =
          learner.buildPlan(planSettings);
        answers.forEach(({ index, correct }) =>
          learner.answerItems([learner.items[index]], correct, 0),
        );
        const answeredItems = answers.map(({ index }) => learner.items[index]);
        const plan = learner.buildPlan(planSettings);
        expect(plan).toMatchObject({ reviewCount, newCount, uncoveredCount });
        expect(plan.remainingItems).toEqual(
          remainingItems.filter((item) => !answeredItems.includes(item)),
        );
      },
    );
    fc.assert(property, { seed: 2 });
  });
});
