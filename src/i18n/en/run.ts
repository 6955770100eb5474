export const run = {
  pause: 'Pause',
  quit: 'Quit',
  timeLeft: '{{time}} left',
  timeUp: 'Time’s up',
  ready: 'I’m ready',
  paused: {
    title: 'Paused',
    body: 'The clock is stopped. You will pick up with a fresh round.',
    resume: 'Resume',
  },
  quitConfirmation: {
    title: 'Quit this drill?',
    countedBody: 'Your time so far counts toward today’s goal. Your level stays as it is.',
    uncountedBody:
      'Less than a minute does not count toward today’s goal. Your level stays as it is.',
    keepGoing: 'Keep going',
  },
  practice: {
    title: 'Practice',
    explanationTitle: 'Here is what happened',
    gotIt: 'Got it',
    finishedTitle: 'That’s how it works',
    finishedBody: 'Practice is not scored or saved. Start the drill when you are ready.',
    start: 'Start the drill',
  },
  soundCheck: {
    title: 'Can you hear the letters?',
    body: 'If not, turn off silent mode and raise the volume, or read the letters instead.',
    replay: 'Play a letter',
    confirm: 'I can hear them',
    decline: 'Show the letters instead',
    failure: 'The spoken letters could not be loaded, so they are shown instead.',
  },
  outcomes: {
    correct: 'Correct',
    incorrect: 'Not quite',
    anticipation: 'Too early',
    timeout: 'Too slow',
  },
  roundScore: '{{correctCount}} of {{trialCount}} correct',
};
