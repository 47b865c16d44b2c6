export function DailyPlanCard() {
  return null;
}
