import { listOpenItems } from '../access';
import { getItemAreaId } from '../catalog';
import { getStats } from '../itemStats';
import { canAsk } from '../questions';
import { shuffle } from '../random';
import type { Item } from '../types';
import type { ExamPaper } from './paper';
import { type BuildContext, copyQuestion, drawItems } from './selection';

export interface IntegerRange {
  min: number;
  max: number;
}

export const QUESTION_COUNT_RANGE: IntegerRange = { min: 10, max: 100 };
export const TIME_LIMIT_RANGE: IntegerRange = { min: 5, max: 180 };

export interface ExamSettings {
  areaIds: string[];
  isHardOnly: boolean;
  questionCount: number;
  /** Absent for an untimed exam. */
  timeLimitMin?: number;
}

/** Returns null unless `text` is a whole number within `range`. */
export function parseInRange(text: string, { min, max }: IntegerRange): number | null {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
}

export function listAvailableItems(
  { areaIds, isHardOnly }: Pick<ExamSettings, 'areaIds' | 'isHardOnly'>,
  { catalog, statsByItemId, hasPremium }: Omit<BuildContext, 'random'>,
): Item[] {
  const selectedAreaIds = new Set(areaIds);
  return listOpenItems(catalog, hasPremium).filter(
    (item) =>
      selectedAreaIds.has(getItemAreaId(catalog, item)) &&
      (!isHardOnly || getStats(statsByItemId, item.id).isHard) &&
      canAsk(catalog, item),
  );
}

/** Holds every available item if there are fewer than `settings.questionCount`. */
export function buildCustomPaper(settings: ExamSettings, context: BuildContext): ExamPaper {
  const { areaIds, questionCount, timeLimitMin } = settings;
  // The order breaks ties, so it decides which areas get the remainder of an uneven split.
  const areaWeights = shuffle(areaIds, context.random).map((areaId) => ({ areaId, weight: 1 }));
  const candidates = listAvailableItems(settings, context);
  const items = drawItems(candidates, areaWeights, questionCount, context);
  return {
    areaIds,
    sections: [{ name: '', timeLimitMin }],
    questions: items.map((item) => copyQuestion(item, 0, context)),
  };
}
