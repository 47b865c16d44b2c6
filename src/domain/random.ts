/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

export function shuffle<Value>(values: readonly Value[], random: Random): Value[] {
  const shuffled = [...values];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex] as Value,
      shuffled[index] as Value,
    ];
  }
  return shuffled;
}
