export default {
  schedule: {
    title: 'Import schedule',
    intro:
      'Each event becomes two legs, there and back. You check the list before anything is added.',
    fileHeading: 'From a file',
    fileHint:
      'A calendar file (.ics), or a CSV with the columns date, start, end, location and title.',
    chooseFile: 'Choose a file',
    linkHeading: 'From a link',
    linkLabel: 'Calendar link',
    linkHint: 'In the team’s app, look for “Subscribe” or “Sync calendar”. The link is read once.',
    readLink: 'Read the link',
    startOver: 'Use another schedule',

    lengthHeading: 'How long is each event?',
    lengthHint: 'This schedule has no end times. The length sets when the ride home starts.',
    lengthLabel: 'Length in minutes',

    zone: 'Times are shown in %{zone} time.',
    dayOrder: {
      monthFirst: 'Dates were read month first: 03/04 is March 4.',
      dayFirst: 'Dates were read day first: 03/04 is April 3.',
    },
    otherDayOrder: { monthFirst: 'Read day first', dayFirst: 'Read month first' },
    failedCount: { one: '1 row failed', other: '%{count} rows failed' },
    failedMore: { one: 'See the other one', other: 'See the other %{count}' },
    show: 'Show',
    lists: {
      events: 'Events (%{total})',
      failed: 'Failed (%{total})',
      skipped: 'Skipped (%{total})',
    },
    empty: {
      events: 'There is nothing new to add. Failed and Skipped say why.',
      failed: 'Every row was read.',
      skipped: 'Nothing was cancelled or repeated.',
    },
    position: { csv: 'Row %{row}', ics: 'Event %{row}' },
    ticked: '%{ticked} of %{total} chosen',
    tickAll: 'Choose all',
    tickNone: 'Clear',
    over: 'Already over',

    create: { zero: 'Choose events to add', other: 'Create %{count} legs' },
    created: { zero: 'These events were already in the carpool', other: '%{count} legs created' },
  },
};
