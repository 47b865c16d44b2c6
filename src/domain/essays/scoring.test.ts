import fc from 'fast-check';

import { computeScores, sumScores, toggleStatement } from './scoring';

function createRubric(statementCount) {
  const statements = Array.from({ length: statementCount }, (_, index) => `Statement ${index}`);
  return {
    analysis: statements,
    organization: statements,
    grammar: statements,
    concision: statements,
  };
}

test.each([
  [4, [0, 2, 3], 3],
  [2, [1], 2],
  [3, [0], 1],
  [6, [0, 1, 2, 3, 4, 5], 4],
  [0, [], 0],
])('of %i statements, checking %j scores %i', (statementCount, indexes, expected) => {
  const scores = computeScores(createRubric(statementCount), { grammar: indexes });
  expect(scores).toEqual({ analysis: 0, organization: 0, grammar: expected, concision: 0 });
});

test('a second toggle clears a statement', () => {
  const checked = toggleStatement(toggleStatement({}, 'analysis', 1), 'analysis', 1);
  expect(sumScores(computeScores(createRubric(4), checked))).toBe(0);
});

test('a score is an integer from 0 to 4, even if the rubric lost checked statements', () => {
  fc.assert(
    fc.property(fc.nat(12), fc.array(fc.nat(20)), (statementCount, indexes) => {
      const { analysis } = computeScores(createRubric(statementCount), { analysis: indexes });
      expect([0, 1, 2, 3, 4]).toContain(analysis);
    }),
    { seed: 1 },
  );
});
