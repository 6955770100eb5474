export const memoryTasks = {
  'dual-n-back': {
    rule: 'Tap when the position or the letter is the same as n steps back.',
    steps: [
      'A square lights up with a letter, every three seconds.',
      'Tap Position if it is where it was n steps back, and Letter if the letter is the same. Both can match.',
      'Your level is n: at level 1, compare with the step just before.',
    ],
    example: '1-back: same place, new letter. Tap Position',
    errors: {
      positionFalseAlarm:
        'The square was somewhere else one step back, so the position did not match.',
      letterFalseAlarm: 'The letter was different one step back, so the letter did not match.',
      positionMiss: 'That square was in the same place as the one before. Tap Position for that.',
      letterMiss: 'That letter was the same as the one before. Tap Letter for that.',
      bothMiss: 'Both the place and the letter repeated. Tap both buttons for that.',
    },
    depth: '{{n}}-back',
    hint_one: 'Same as {{count}} step back?',
    hint_other: 'Same as {{count}} steps back?',
    newBlock: 'New sequence',
    missed: 'Missed',
    cellLabel: 'Row {{row}}, column {{column}}',
    channels: { position: 'Position', letter: 'Letter' },
  },
};
