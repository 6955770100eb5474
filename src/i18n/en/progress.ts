export const progress = {
  allDrills: 'All drills',
  filterTitle: 'Show progress for',
  filterLabel: 'Drill: {{name}}',
  rangeLabel: 'Period',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  dateTime: '{{date}}, {{time}}',
  playMore: {
    title: 'Play more to see a trend',
    firstSessions: 'Your minutes, goal days and scores will gather here as you train.',
    allDrills: 'Finish the same drill twice and its charts appear.',
    oneDrill: 'The charts need two finished sessions in the last {{dayCount}} days.',
    browse: 'Choose a drill',
    open: 'Play {{name}}',
  },
  totals: {
    time: 'Time trained',
    activeDays_one: 'on {{count}} day',
    activeDays_other: 'on {{count}} days',
    sessions: 'Sessions',
    finished: 'played to the end',
  },
  goals: {
    title: 'Goal days',
    count: '{{goalDayCount}} of {{dayCount}}',
    bestStreak: 'Best streak ever',
    calendarSummary:
      'Calendar from {{firstDate}} to {{lastDate}}. Days with the goal met: {{metCount}}. With some training: {{partialCount}}. With none: {{noneCount}}.',
    states: { none: 'No training', partial: 'Some', met: 'Goal met' },
  },
  minutes: {
    title: 'Minutes per day',
    goal: 'Goal {{goalMin}} min',
    summary:
      'Minutes per day from {{firstDate}} to {{lastDate}}. In total {{total}}, and at most {{highest}} in one day.',
  },
  charts: {
    level: 'Level',
    hint: 'Each point is one session. Tap to see its scores.',
    summary:
      '{{title}} over {{count}} sessions, from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
    notRecorded: 'Not recorded',
    earlier: '{{title}}: earlier',
    later: '{{title}}: later',
    nextLevel: 'Next session: level {{level}}',
    levelUp: '{{accuracy}} moves you up',
    lowerIsBetter: 'Lower is better',
    average: 'Running average',
    units: { minutes: 'min', seconds: 's', milliseconds: 'ms' },
  },
  trend: {
    findingLevel: {
      title: 'Finding your level',
      body: 'Every session so far has moved you up. The trend starts once the drill has caught up with you.',
    },
    tooFewSessions: {
      title_one: '{{count}} more session',
      title_other: '{{count}} more sessions',
      row_one: '{{count}} more session for a trend',
      row_other: '{{count}} more sessions for a trend',
      body: 'Single scores go up and down, so a trend needs {{minSessionCount}} recent sessions after your first climb.',
    },
    improving: {
      title: 'Improving',
      body: 'At the same level, you are more accurate on this drill than you were. Based on {{sessionCount}} sessions in {{dayCount}} days.',
    },
    lower: {
      title: 'Lower lately',
      body: 'At the same level, your accuracy on this drill has been lower than before. Dips are common. Based on {{sessionCount}} sessions in {{dayCount}} days.',
    },
    noChange: {
      title: 'No clear change yet',
      body: 'At the same level, your accuracy on this drill is within its usual ups and downs. Based on {{sessionCount}} sessions in {{dayCount}} days.',
    },
    method: {
      title: 'How this is worked out',
      climb: {
        title: 'The first climb is left out',
        body: 'Everyone starts at level 1, so early levels mostly show the drill finding the right difficulty.',
      },
      comparison: {
        title: 'Like is compared with like',
        body: 'We compare your accuracy between finished sessions at the same level and in the same style, over the last {{dayCount}} days, whichever period the charts show.',
      },
      chance: {
        title: 'Luck is allowed for',
        body: 'A change is only named when later sessions are higher, or lower, more often than luck would usually explain. Now and then it will still be luck.',
      },
      scope: {
        title: 'It is about this drill only',
        body: 'The trend describes your score on this drill. It says nothing about your health or your attention in daily life.',
      },
    },
  },
  drills: {
    title: 'Your drills',
    unscored: 'Counts towards your minutes',
  },
  history: {
    title: 'History',
    empty: 'No sessions in the last {{dayCount}} days.',
    abandoned: 'Abandoned',
    showMore: 'Show more',
    shownCount: '{{shownCount}} of {{totalCount}} sessions',
  },
};
