export const onboarding = {
  step: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Welcome to Clearmere',
    body: 'Ten quiet minutes a day of attention and memory drills, with an honest look at how your scores change.',
    privacy: 'No account. Everything stays on this phone.',
    agree: 'Agree',
  },
  language: { title: 'Choose your language', body: 'You can change it later in Settings.' },
  goal: {
    title: 'Set a daily goal',
    body: 'Each day that you reach it adds to your streak. Ten minutes is a good start.',
  },
  reminders: {
    title: 'Would you like a reminder?',
    body: 'A gentle nudge at a time that you choose. It is scheduled on this phone.',
  },
};
