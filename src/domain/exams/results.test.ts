import { getScoreChange, listAreaResults, listGradedAnswers, listSectionResults } from './results';

const SESSION = {
  questions: [
    { itemId: 'a', areaId: 'torts', sectionIndex: 0, answer: 'yes' },
    { itemId: 'b', areaId: 'torts', sectionIndex: 0, answer: 'yes' },
    { itemId: 'c', areaId: 'ethics', sectionIndex: 1, answer: 'yes' },
  ],
  sections: [
    { timeLimitMin: 1, elapsedSeconds: 60 },
    { timeLimitMin: 1, elapsedSeconds: 59 },
  ],
  answers: { a: 'no', c: 'yes' },
};

test('only answered questions are graded into attempts', () => {
  expect(listGradedAnswers(SESSION)).toEqual([
    { itemId: 'a', mode: 'exam', correct: false },
    { itemId: 'c', mode: 'exam', correct: true },
  ]);
});

test('areas are listed weakest first, with weak ones marked', () => {
  expect(listAreaResults(SESSION)).toMatchObject([
    { areaId: 'torts', isWeak: true, tally: { wrongCount: 1, unansweredCount: 1 } },
    { areaId: 'ethics', isWeak: false, tally: { correctCount: 1 } },
  ]);
});

test('each section has its own tally and expiry', () => {
  expect(listSectionResults(SESSION)).toMatchObject([
    { hasExpired: true, tally: { questionCount: 2, correctCount: 0 } },
    { hasExpired: false, tally: { questionCount: 1, correctCount: 1 } },
  ]);
});

test('a score is compared only with the previous exam of its format', () => {
  const history = [
    { id: '1', formatId: 'knowledge', scorePct: 60 },
    { id: '2', scorePct: 90 },
    { id: '3', formatId: 'knowledge', scorePct: 72 },
  ];
  expect(history.map((exam) => getScoreChange(history, exam))).toEqual([null, null, 12]);
});
