import { type Catalog, getAreaItems } from '../catalog';
import { sumBy } from '../collections';
import { countSectionQuestions } from '../exams/mockExam';
import type { ExamFormat } from '../types';

type Section = ExamFormat['sections'][number];

/** Undefined if the learner chose no exam, or its format is no longer published. */
export function findFormat(catalog: Catalog, formatId: string | null): ExamFormat | undefined {
  return catalog.examFormats.find(({ id }) => id === formatId);
}

/** The expected, fractional number of questions that one exam of `format` draws from an area. */
export function countAreaQuestions(
  format: ExamFormat,
  areaId: string,
  getQuestionCount: (section: Section) => number,
): number {
  return sumBy(format.sections, (section) => {
    const area = section.areaWeights.find((candidate) => candidate.areaId === areaId);
    if (!area?.weight) return 0;
    const totalWeight = sumBy(section.areaWeights, ({ weight }) => weight);
    return (getQuestionCount(section) * area.weight) / totalWeight;
  });
}

/**
 * Maps the id of each area that the exam tests to its share of the exam; the shares sum to 1.
 * Without a format, an area's share is that of its items in the catalog.
 */
export function computeAreaShares(catalog: Catalog, formatId: string | null): Map<string, number> {
  const format = findFormat(catalog, formatId);
  const areas = catalog.areas
    .map(({ id }) => ({
      id,
      count: format
        ? countAreaQuestions(format, id, countSectionQuestions)
        : getAreaItems(catalog, id).length,
    }))
    .filter(({ count }) => count > 0);
  const totalCount = sumBy(areas, ({ count }) => count);
  return new Map(areas.map(({ id, count }) => [id, count / totalCount]));
}
