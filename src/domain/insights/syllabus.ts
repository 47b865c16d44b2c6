import { canOpen } from '../access';
import { type Catalog, getAreaSets, getSetItems } from '../catalog';
import { groupBy } from '../collections';
import { canAsk } from '../questions';
import type { ExamFormat, Item } from '../types';
import { computeAreaShares, countAreaQuestions, findFormat } from './areaShares';

/** The questions of one kind that can be left unseen for mock exams. */
export interface MockPool {
  /** The last question of every set first, so that a reserve covers all of the area's sets. */
  items: Item[];
  countPerExam: number;
}

export interface SyllabusArea {
  /** The area's share of the learner's exam. */
  share: number;
  /** In the order in which the plan introduces them. */
  items: Item[];
  mockPools: MockPool[];
}

interface PositionedItem {
  item: Item;
  /** From 0 to 1, among the items of the same set and kind. */
  position: number;
}

/** Orders a set so that terms, statements and questions alternate. */
function interleaveKinds(items: Item[]): PositionedItem[] {
  return [...groupBy(items, (item) => item.kind).values()]
    .flatMap((group) => group.map((item, index) => ({ item, position: index / group.length })))
    .sort((left, right) => left.position - right.position);
}

function buildMockPools(format: ExamFormat, areaId: string, entries: PositionedItem[]): MockPool[] {
  return (['mcq', 'tf'] as const).map((kind) => ({
    items: entries
      .filter(({ item }) => item.kind === kind)
      .sort((left, right) => right.position - left.position)
      .map(({ item }) => item),
    countPerExam: Math.ceil(
      countAreaQuestions(format, areaId, (section) => section[`${kind}Count`]),
    ),
  }));
}

/** Lists what the daily plan can ask: the open items of the areas that the exam tests. */
export function buildSyllabus(
  catalog: Catalog,
  formatId: string | null,
  hasPremium: boolean,
): SyllabusArea[] {
  const mockFormat = findFormat(catalog, formatId) ?? catalog.examFormats[0];
  return [...computeAreaShares(catalog, formatId)].map(([areaId, share]) => {
    const entries = getAreaSets(catalog, areaId)
      .filter((set) => canOpen(set, hasPremium))
      .flatMap((set) =>
        interleaveKinds(getSetItems(catalog, set.id).filter((item) => canAsk(catalog, item))),
      );
    return {
      share,
      items: entries.map(({ item }) => item),
      mockPools: mockFormat ? buildMockPools(mockFormat, areaId, entries) : [],
    };
  });
}
