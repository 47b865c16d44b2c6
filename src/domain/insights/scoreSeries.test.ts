import { createExamSummary } from '../../../dev/testing/examSummaryFixtures';
import { BUILDER_FORMAT_ID, listScoreSeries } from './scoreSeries';

test('each format is a series of its own, the latest one first', () => {
  const exams = [
    createExamSummary(1, { scorePct: 90, formatId: 'knowledge' }),
    createExamSummary(2, { scorePct: 50 }),
    createExamSummary(3, { scorePct: 80, formatId: 'knowledge' }),
  ];
  expect(listScoreSeries(exams)).toEqual([
    { formatId: 'knowledge', exams: [exams[0], exams[2]], latest: exams[2], change: -10 },
    { formatId: BUILDER_FORMAT_ID, exams: [exams[1]], latest: exams[1], change: null },
  ]);
});
