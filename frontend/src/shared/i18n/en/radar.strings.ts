export const radar = {
  intro: 'Worth another look: things you haven’t opened for 60 days or more.',
  emptyTitle: 'Nothing forgotten yet',
  emptyMessage:
    'Anything you haven’t opened for 60 days turns up here, starting with what you left half read.',
  reasons: {
    neverOpened: 'Never opened',
    started: 'Started, {{percent}}% read, idle {{duration}}',
    opened: 'Opened but not started, idle {{duration}}',
    finished: 'Finished, idle {{duration}}',
  },
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  snooze: 'Snooze 30 days',
  dismiss: 'Not interested',
  snoozed: '“{{title, truncated}}” will be back in 30 days',
  dismissed: '“{{title, truncated}}” won’t appear on Radar again',
} as const;
