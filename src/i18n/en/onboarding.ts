export const onboarding = {
  headline: 'Walk into your paralegal exam ready.',
  subhead: 'Short sets, timed practice exams and a reason behind every answer.',
  sampleTerm: 'Stare decisis',
  sampleDefinition: 'Courts follow their own precedent and that of higher courts.',
  addGoal: 'Add your exam date',
  addGoalHint: "Optional. We'll pace your study to it.",
  changeGoalHint: 'Change your date, exam or daily time',
  disclaimer:
    'Pincite is a self-study tool, not legal advice. No testing body is linked to it or endorses it. Its content is written and checked by an AI model, and no attorney has reviewed it.',
  continueAsGuest: 'Continue as guest',
  signIn: 'Sign in',
};

export const studyGoal = {
  title: 'Your exam',
  intro: 'All optional. Your daily plan is built from these.',
  date: 'Exam date',
  clearDate: 'Clear',
  datePassed: 'That date has passed. Choose a new one.',
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  format: 'Which exam are you taking?',
  undecided: 'Not sure yet',
  undecidedHint: 'Study every area in proportion.',
  dailyTime: 'Time to study each day',
  minutes: '{{count}} min',
};
