export const dailyPlan = {
  addDate: 'Add your exam date',
  datePassed: 'Your exam date has passed. Set a new one',
  examToday: 'Your exam is today. Good luck!',
  daysToExam_one: '{{count}} day to your exam',
  daysToExam_other: '{{count}} days to your exam',
  finalReview: 'Final review',
  title: {
    mixed_one: 'Today: {{count}} review, {{newCount}} new',
    mixed_other: 'Today: {{count}} reviews, {{newCount}} new',
    reviews_one: 'Today: {{count}} review',
    reviews_other: 'Today: {{count}} reviews',
    new_one: 'Today: {{count}} new item',
    new_other: 'Today: {{count}} new items',
    done: 'Done for today',
    empty: "You're all caught up",
  },
  firstDay: 'About {{minutes}}. Missed items come back later.',
  notStarted: 'About {{minutes}}, picked for you',
  inProgress: '{{doneCount}} of {{totalCount}} done · about {{minutes}} left',
  done: '{{totalCount}} of {{totalCount}} done. A new plan is ready tomorrow.',
  empty: 'Nothing needs a review today. A practice exam is a good next step.',
  emptyFree: 'No free item needs a review today. Premium opens every other set.',
  deferred_one: "{{count, number}} more review won't fit today. It can wait.",
  deferred_other: "{{count, number}} more reviews won't fit today. The most useful come first.",
  uncovered_one:
    "At {{dailyMinutes}} min a day, about {{count, number}} item won't fit before your exam. The most tested come first.",
  uncovered_other:
    "At {{dailyMinutes}} min a day, about {{count, number}} items won't fit before your exam. The most tested come first.",
  start: 'Start studying',
  continue: 'Continue studying',
  extra: 'Study {{count}} more',
  takeExam: 'Take a practice exam',
  seePremium: 'See Premium',
};

export const progress = {
  streak: 'Streak',
  streakLabel: '{{count}}-day streak',
  days_one: '{{count, number}} day',
  days_other: '{{count, number}} days',
  count: '{{count, number}}',
  seenOf: 'seen of {{total, number}}',
  likelyScore: {
    label: 'Likely score',
    range: '{{lowPct}}–{{highPct}}%',
    pending: 'Not yet',
    ready: "The likely score describes Pincite's questions. It doesn't promise a pass.",
    needsAnswers_one:
      'Answer {{count}} more new multiple-choice question to see your likely score.',
    needsAnswers_other:
      'Answer {{count}} more new multiple-choice questions to see your likely score.',
    needsAreas: 'Answer new multiple-choice questions in more areas to see your likely score.',
    explain: 'How the likely score works',
    method:
      'It uses your last {{maxAgeDays}} days of multiple-choice answers, to questions that were new or unseen for 14 days. Areas count as they do in your exam.',
    limits:
      "The range should hold your score on Pincite's questions 9 times in 10. Your real exam may differ.",
    evidence: 'Based on {{count}} answers.',
    dismiss: 'Got it',
  },
  scores: {
    title: 'Exam scores',
    latest: 'Latest {{scorePct}}%',
    builderFormat: 'Practice exam',
    removedFormat: 'Earlier format',
    examCount_one: '{{count}} exam',
    examCount_other: '{{count}} exams',
    up_one: 'up {{count}} point from the previous',
    up_other: 'up {{count}} points from the previous',
    down_one: 'down {{count}} point from the previous',
    down_other: 'down {{count}} points from the previous',
    unchanged: 'same score as the previous',
    target: 'Practice target {{targetPct}}%',
    expired: 'Time ran out',
    chartLabel_one: '{{format}}: one score, {{latestPct}}%, on {{lastDate}}.',
    chartLabel_other:
      '{{format}}: {{count}} scores from {{firstDate}} to {{lastDate}}. First {{firstPct}}%, best {{bestPct}}%, latest {{latestPct}}%.',
    expiredLabel: 'Time ran out in {{count}}.',
    empty: 'Finish a practice exam and your scores will be charted here.',
    takeExam: 'Take a practice exam',
  },
  areas: {
    title: 'Mastery by area',
    hint: 'Tap an area to practice it.',
    seen: 'Seen',
    weak: 'Weak',
    label: 'Practice {{area}}: {{masteryPct}}% mastered, {{seenCount}} of {{itemCount}} seen',
    weakLabel:
      'Practice {{area}}, a weak area: {{masteryPct}}% mastered, {{seenCount}} of {{itemCount}} seen',
    weakRule: 'An area is weak when your accuracy in it is 10 points or more below your average.',
  },
};

export const search = {
  open: 'Search',
  field: 'Search terms and questions',
  placeholder: 'Terms and questions',
  clear: 'Clear search',
  resultCount_one: '{{count, number}} result',
  resultCount_other: '{{count, number}} results',
  limitedCount: 'Best {{shownCount}} of {{count, number}} results',
  lockedLabel: '{{title}}, locked, Premium',
  openSet: 'Open the set {{title}}',
  idle: {
    title: 'Look anything up',
    message: 'Search all {{count, number}} terms and questions. Close spelling is good enough.',
  },
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message: 'Try fewer words, or another name for it.',
  },
};
