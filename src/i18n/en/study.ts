export const study = {
  groups: { all: 'All', core: 'Core skills', substantive: 'Substantive law', free: 'Free' },
  areaSummary_one: '{{count}} set · {{masteryPct}}% mastered',
  areaSummary_other: '{{count}} sets · {{masteryPct}}% mastered',
  setLabel: '{{title}}, {{items}}, {{masteryPct}}% mastered',
  lockedSetLabel: '{{title}}, {{items}}, locked, Premium',
  noContent: {
    title: 'Connect to download questions',
    message: 'You only need a connection once. After that, everything works offline.',
  },
  downloadError: {
    connection: "Couldn't reach Pincite. Check your connection.",
    storage: "Couldn't save the questions. Free up some storage and try again.",
    response: "The questions didn't download properly. Nothing was changed.",
  },
};

export const setDetail = {
  notStudied: 'Not studied yet',
  studiedToday: 'Last studied today',
  studiedYesterday: 'Last studied yesterday',
  studiedOn: 'Last studied {{date}}',
  mastery: 'Mastery',
  seen: '{{seenCount}} of {{itemCount}} seen',
  accuracy: '{{accuracyPct}}% correct',
  masteryRule: 'Get an item right in 4 of its last 5 tries to master it.',
  modes: {
    flashcard: {
      title: 'Flashcards',
      hint: 'Flip and swipe',
      unavailable: 'Include questions to play',
    },
    match: { title: 'Matching', hint: 'Race the clock', unavailable: 'Needs at least 2 terms' },
    tf: { title: 'True or false', hint: 'Quick checks', unavailable: 'Too few items in this set' },
    mcq: { title: 'Multiple choice', hint: 'Exam style', unavailable: 'Too few items in this set' },
  },
  includeQuestions: 'Include questions',
  includeQuestionsHint: 'Add them to your flashcards',
  keyRules: 'Key rules',
  inThisSet: 'In this set',
  unavailable: {
    title: "This set isn't available",
    message: 'It was removed or is part of Premium. Your progress on it is kept.',
  },
};

export const hard = {
  lists: { hard: 'Hard · {{count}}', weak: 'Weak · {{count}}' },
  areaFilter: '{{area}} {{count}}',
  practice: 'Practice these',
  toClear: '{{count}} more right to clear',
  missedRecently: 'Missed recently',
  history: 'Latest answers: {{results}}',
  right: 'right',
  wrong: 'wrong',
  showWeak_one: 'See {{count}} weak item',
  showWeak_other: 'See {{count}} weak items',
  goToStudy: 'Choose a set',
  empty: {
    hard: {
      title: 'No hard questions yet — keep practising.',
      message:
        'Items you keep missing collect here until you get them right three times in a row. Recent misses are under Weak.',
    },
    weak: {
      title: 'No weak spots right now',
      message: 'Items you missed recently show here, before they turn hard.',
    },
  },
};
