export const account = {
  expired: "You've been signed out. Your progress is safe. Sign in from Settings to back it up.",
  deleted: 'Your account has been deleted.',
  errors: {
    connection: "Couldn't connect. Check your connection and try again.",
    rateLimited_one: 'Too many tries. Please wait a minute, then try again.',
    rateLimited_other: 'Too many tries. Please wait {{count}} minutes, then try again.',
    mailUnavailable: "We couldn't send the email. Please try again in a few minutes.",
    invalidEmail: 'Enter an address like name@example.com.',
    codeIncorrect: "That code isn't right. Check the email and try again.",
    codeExpired: 'That code no longer works. Send yourself a new one.',
    unknown: 'Something went wrong. Please try again.',
  },
};

export const signIn = {
  title: 'Back up your progress',
  intro: "Enter your email and we'll send you a code. No password needed.",
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  emailHint: 'New here? This creates your free account.',
  sendCode: 'Send code',
  benefits: {
    merge: 'Your guest progress comes with you',
    devices: 'Pick up on any phone or tablet',
    privacy: 'No newsletters, no ads',
  },
  codeTitle: 'Check your email',
  codeIntro: 'Enter the 6-digit code we sent to\n',
  code: 'Sign-in code',
  codeHint: 'It works for 10 minutes. Not there? Check spam.',
  verify: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  resent: 'A new code is on its way.',
  changeEmail: 'Use a different email',
  signedIn: 'Signed in as {{email}}',
};

export const settings = {
  signIn: 'Sign in',
  signInHint: 'Back up and sync your progress',
  signInAgain: 'Sign in again',
  signInAgainHint: 'You were signed out. Your progress is safe on this phone.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your progress stays on this phone, and you can keep studying as a guest.',
    pending: "Some progress isn't backed up yet. It will be when you next sign in here.",
  },
  backup: {
    done: 'All progress is backed up',
    running: 'Syncing…',
    interrupted: 'Backup paused',
    answers_one: '{{count, number}} answer waiting',
    answers_other: '{{count, number}} answers waiting',
    changes_one: '{{count, number}} change waiting',
    changes_other: '{{count, number}} changes waiting',
    rejected_one: '{{count, number}} record is saved only on this phone',
    rejected_other: '{{count, number}} records are saved only on this phone',
    failure: "Couldn't back up just now. Your progress is safe on this phone.",
  },
  getPremium: 'Get Premium',
  getPremiumHint: 'All sets and unlimited exams',
  hasPremium: 'Lifetime Premium',
  hasPremiumHint: 'Everything is unlocked. Thank you!',
  restore: 'Restore purchase',
  restoreHint: 'If you bought Premium on another device',
  restoring: 'Checking with the store…',
  examDate: 'Exam date',
  noExamDate: 'Not set',
  examDatePassed: 'Passed. Choose a new date',
  dailyMinutes: '{{count}} min a day',
  appearance: { title: 'Appearance', system: 'Match my phone', light: 'Light', dark: 'Dark' },
  support: 'Help and support',
  version: 'Pincite {{version}}',
  removed: 'What goes',
  kept: 'What stays',
  reset: {
    action: 'Reset progress',
    title: 'Reset your progress?',
    removedForGuest: 'Your answers, mastery, streak and Hard list on this phone.',
    removedForAccount: 'Your answers, mastery, streak and Hard list, on all of your devices.',
    kept: 'Exam history, essays, Premium and the count of free exams you have used.',
    hiddenAccount:
      "The account you signed out of isn't reset. Its progress, exams and essays are hidden until you sign in again.",
    confirm: 'Reset',
    done: 'Your progress has been reset.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    removed: 'Your email address and all progress, from our server and every signed-in device.',
    kept: "Premium and this phone's count of free exams used.",
    confirm: 'Delete forever',
  },
  irreversible: "This can't be undone.",
};

export const disclaimer = {
  title: 'Disclaimer',
  sections: {
    authorship: {
      title: 'Written by an AI model',
      text: 'The questions, terms, explanations and essays were written by an AI model and checked by an AI model. No attorney has reviewed them, and they may contain mistakes. If something looks wrong, report it from the question.',
    },
    advice: {
      title: 'Not legal advice',
      text: 'Pincite is a self-study tool. Laws change and differ from state to state, so check a primary source before you rely on any rule.',
    },
    independence: {
      title: 'Independent of every testing body',
      text: 'No testing body is linked to Pincite or endorses it. These are not real exam questions. Ask your testing body for its current format and topics.',
    },
    results: {
      title: 'Scores are for practice',
      text: "Your scores here show how your studying is going. They don't guarantee a result on the real exam.",
    },
  },
};

export const privacy = {
  title: 'Privacy',
  sections: {
    guest: {
      title: 'As a guest',
      text: 'Your progress stays on this phone. The app contacts our server to download questions and to send any report you write.',
    },
    account: {
      title: 'With an account',
      text: 'We store your email address, answers, Hard marks, finished exams, essays, study goal and count of exams started, so that they reach your other devices. Editors see how often each question is missed, but not by whom.',
    },
    reports: {
      title: 'Messages and crash reports',
      text: 'A report holds what you type, and a reply address if you give one. If the app crashes, Bugsnag receives the error, your phone model and system version, and a random installation ID. It never receives your email address or answers.',
    },
    advertising: {
      title: 'No ads, no tracking',
      text: "Pincite shows no ads and doesn't sell your data. Your app store handles payment, so we never see your card.",
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Delete account, in Settings, removes your account and its progress from our server right away.',
    },
  },
};
