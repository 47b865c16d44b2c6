import { countStreakDays } from './streak';

test.each([
  ['no study', [], '2027-03-10', 0],
  ['a run that ends today', ['2027-03-09', '2027-03-10'], '2027-03-10', 2],
  ['a run that ends yesterday', ['2027-03-08', '2027-03-09'], '2027-03-10', 2],
  ['a run that ended two days ago', ['2027-03-07', '2027-03-08'], '2027-03-10', 0],
  ['a gap', ['2027-03-07', '2027-03-09', '2027-03-10'], '2027-03-10', 2],
  ['the end of daylight saving time', ['2027-11-06', '2027-11-07'], '2027-11-07', 2],
  ['the start of daylight saving time', ['2027-03-13', '2027-03-14'], '2027-03-15', 2],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', 3],
  ['a move to a zone where it is still yesterday', ['2027-03-10', '2027-03-11'], '2027-03-10', 2],
  ['a date from a clock that was set ahead', ['2027-03-10', '2028-01-01'], '2027-03-10', 1],
])('counts the streak with %s', (_name, dates, today, expected) => {
  expect(countStreakDays(new Set(dates), today)).toBe(expected);
});
