export const report = {
  title: { item: 'Report a problem', support: 'Help and support' },
  supportIntro: 'Stuck, or have an idea? Tell us, and leave your email if you want a reply.',
  aboutItem: 'About this question',
  aboutTerm: 'About this term',
  reasonLabel: "What's wrong?",
  reasons: {
    wrong_answer: 'The answer is wrong',
    outdated: 'The law has changed',
    unclear: "It's unclear",
    typo: "There's a typo",
    other: 'Something else',
  },
  message: { support: 'Your message', required: 'Details', optional: 'Details (optional)' },
  placeholder: {
    item: 'What should it say? A source helps.',
    support: 'What happened, and what did you expect?',
  },
  messageLength: '{{length, number}} of {{maxLength, number}} characters',
  email: 'Email for a reply (optional)',
  send: 'Send',
  offline: "You're offline. We'll save this and send it when you reconnect.",
  queuedCount_one: '{{count}} earlier message is waiting to be sent.',
  queuedCount_other: '{{count}} earlier messages are waiting to be sent.',
  errors: {
    reasonMissing: 'Choose the closest reason.',
    messageMissing: 'Tell us a little about it.',
    messageTooLong: 'That is {{length, number}} characters. Shorten it to {{maxLength, number}}.',
    emailInvalid: 'Enter an address like name@example.com, or leave this empty.',
    rejected: "We couldn't accept this message. Check the text and try again.",
    queueFull: 'Too many messages are waiting on this phone. Connect to send them, then try again.',
  },
  outcomes: {
    sent: { title: 'Sent. Thank you!', message: 'Your message is with our editors.' },
    queued: {
      title: 'Saved on this phone',
      message: "We couldn't connect just now. It will be sent automatically once we can.",
    },
    rateLimited: {
      title: 'Saved on this phone',
      message:
        "We can't take more messages right now. It will be sent automatically a little later.",
    },
  },
  leave: {
    title: 'Discard your message?',
    message: "It hasn't been sent.",
    discard: 'Discard',
    stay: 'Keep writing',
  },
};

export const exhibit = {
  title: 'Exhibit',
  enlarge: 'Tap to enlarge',
  enlargeLabel: 'Enlarge exhibit. {{altText}}',
  downloading: 'Downloading the exhibit…',
  notDownloaded: "The exhibit hasn't downloaded yet. Here is what it shows.",
  removed: 'This exhibit is no longer available. Here is what it showed.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  zoomHint: 'Pinch to zoom, drag to move',
};
