const anticipation = 'That tap came too soon to be a reaction. Wait until you have seen it.';

export const inhibitionTasks = {
  'go-no-go': {
    rule: 'Tap for a circle. Hold still for a square.',
    steps: ['Tap as soon as a circle appears.', 'When a square appears, do nothing.'],
    example: 'Circles are common, so squares can catch you out',
    errors: {
      incorrect: 'That was a square. Leave squares alone and they pass by themselves.',
      timeout: 'That was a circle. Tap before it disappears.',
      anticipation,
    },
    hint: 'Tap for circles only',
    tap: 'Tap',
    wait: 'Wait',
    circle: 'Circle',
    square: 'Square',
  },
  stroop: {
    rule: 'Tap the colour of the ink, not the word.',
    steps: [
      'A colour word appears in coloured ink.',
      'Ignore the word. Tap the colour of its ink.',
    ],
    example: 'The word says red, the ink is blue: tap Blue',
    errors: {
      incorrect: 'Answer with the colour that the word is painted in, whatever it says.',
      timeout: 'Time ran out. Tap the ink colour before the word disappears.',
      anticipation,
    },
    hint: 'Tap the ink colour',
    stimulusLabel: 'The word {{word}}, ink {{ink}}',
    colors: { red: 'Red', blue: 'Blue', yellow: 'Yellow', white: 'White' },
  },
  flanker: {
    rule: 'Tap the side that the middle arrow points to.',
    steps: ['Watch only the middle arrow.', 'Tap the side it points to, before time is up.'],
    example: 'The middle arrow points right: tap Right',
    errors: {
      incorrect: 'Only the middle arrow counts. The outer ones often point the other way.',
      timeout: 'Time ran out. Answer while the arrows are on the screen.',
      anticipation,
    },
    hint: 'Follow the middle arrow',
    stimulusLabel: 'Outer arrows {{flankers}}, middle arrow {{target}}',
    directions: { left: 'Left', right: 'Right' },
  },
  'dimensional-shifting': {
    rule: 'Match each card by colour or by shape, as the cue says.',
    steps: [
      'Read the cue: Colour or Shape.',
      'Tap the card below that matches in that way.',
      'The cue can change on any turn.',
    ],
    example: 'The cue says Colour: tap the blue card',
    errors: {
      incorrect: 'Check the cue above the card. It says whether colour or shape counts this turn.',
      timeout: 'Time ran out. Read the cue early, so that you are ready for the card.',
      anticipation,
    },
    hint: 'Tap the matching card',
    cues: { color: 'Colour', shape: 'Shape' },
    cardLabel: '{{color}} {{shape}}',
    colors: { blue: 'Blue', yellow: 'Yellow' },
    shapes: { circle: 'circle', triangle: 'triangle' },
  },
};
