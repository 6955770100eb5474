export const sustainedTasks = {
  'focus-lock': {
    rule: 'Follow the ringed discs with your eyes, then tap them.',
    steps: [
      'A few discs get a ring. Remember them.',
      'The rings vanish and all the discs move. Keep following yours.',
      'When they stop, tap the ones you followed.',
    ],
    example: 'Note the ringed discs, follow them, then tap them',
    errors: {
      incorrect:
        'A cross marks a wrong disc, and a dashed ring one that slipped away. Try looking at the space between your discs.',
      timeout:
        'Time ran out. When the discs stop, tap as many as had a ring. Guess if you are not sure.',
    },
    marking: 'Remember these {{targetCount}}',
    tracking: 'Keep following them',
    selection: 'Tap your discs · {{selectedCount}} of {{targetCount}}',
    discLabel: 'Disc {{number}}',
  },
  'number-grid': {
    rule: 'Tap the numbers in order, starting from 1.',
    steps: [
      'Find 1 and tap it, then 2, then 3. The next number is shown above the grid.',
      'You have a few seconds and one try for each. If you miss one, it lights up and you move on.',
    ],
    example: 'After 1 and 2, find and tap 3',
    errors: {
      incorrect:
        'That was a different number. The right one lights up for a moment, then you look for the next.',
      timeout:
        'Time ran out for that number. It lights up for a moment, then you look for the next.',
    },
    find: 'Find',
    missed: 'Missed',
  },
  'letter-cancellation': {
    rule: 'Tap every letter that matches the one at the top, dots included.',
    steps: [
      'Note the letter at the top, and its dots.',
      'Tap all 12 that have the same letter and the same number of dots.',
      'Work row by row. The page turns when you have them all, or when its time is up.',
    ],
    example: 'Only d with two dots counts here',
    errors: {
      wrongLetter:
        'That was a different letter. Check which side the stem is on, and whether it points up or down.',
      wrongDots: 'The letter was right, but the number of dots was not. Both have to match.',
      miss: 'Time ran out for this page. Dashed outlines show the matches that were left.',
    },
    find: 'Find every',
    glyphLabel_one: '{{letter}} with {{count}} dot',
    glyphLabel_other: '{{letter}} with {{count}} dots',
    progressLabel: '{{hitCount}} of {{targetCount}} found',
  },
  vigilance: {
    rule: 'Wait for the light, then tap as fast as you can.',
    steps: [
      'Watch the centre of the rings. The wait is different every time.',
      'The moment it lights up, tap anywhere.',
      'Don’t guess: a tap before the light counts as an error.',
    ],
    example: 'Wait while it is dark. Tap when it lights up',
    errors: {
      anticipation: 'That tap came too soon to be a reaction. Wait until you see the light.',
      slow: 'You saw it, but a little late. Keep a finger just above the screen.',
      timeout: 'The light came and went. Tap anywhere as soon as it appears.',
    },
    hint: 'Tap anywhere within {{deadlineMs}} ms of the light',
    wait: 'Wait',
    tap: 'Tap',
    signal: 'The light is on',
  },
};
