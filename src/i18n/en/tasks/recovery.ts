export const recoveryTasks = {
  breathing: {
    rule: 'Breathe in as the circle grows, and out as it shrinks.',
    steps: [
      'Follow the circle: five and a half breaths a minute.',
      'With haptics on, a pulse marks each turn, so you can close your eyes.',
      'Breathe gently, and stop if you feel dizzy.',
    ],
    example: 'In as it grows, out as it shrinks',
    errors: {},
    phases: { inhale: 'Breathe in', exhale: 'Breathe out', rest: 'Breathe normally' },
    hints: {
      inhale: 'Gently, through your nose',
      exhale: 'Slowly, without pushing',
      rest: 'Nearly there',
    },
  },
};
