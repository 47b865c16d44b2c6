export const FREE_BUILD_LIMIT = 5;

/** Infinite with premium. */
export function countBuildsLeft(examBuildsUsed: number, hasPremium: boolean): number {
  return hasPremium ? Infinity : Math.max(FREE_BUILD_LIMIT - examBuildsUsed, 0);
}
