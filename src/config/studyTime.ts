export const DAILY_MINUTES_CHOICES = [10, 20, 30, 45, 60, 90];

/** Used until the learner chooses. */
export const DEFAULT_DAILY_MINUTES = 20;
