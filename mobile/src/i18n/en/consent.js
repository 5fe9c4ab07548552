export default {
  notice: {
    intro: 'Because %{name} is under 13, we need your consent before collecting their location.',
    collected: {
      title: 'What is collected, and why',
      detail:
        'First name, birth year, and the device’s position, battery level and location permission. They are used for your family’s map, arrival alerts and pickups. No ads, no sales, no profiling.',
    },
    seenBy: {
      title: 'Who sees it',
      detail: 'Only your family. You can turn any viewer off on %{name}’s profile.',
    },
    carpools: {
      title: 'Carpools',
      detail:
        'Other families see a first name only if you agree to that separately, and never a position. A ride’s driver sees your stop, if you give one, and marks when %{name} gets in and out.',
    },
    kept: {
      title: 'How long it is kept',
      detail: 'Location history is deleted after %{days} days.',
    },
    choices: {
      title: 'You stay in charge',
      detail:
        'From %{name}’s profile you can review, export or delete the data, or withdraw consent, at any time.',
    },
    card: {
      title: 'A $1 card check',
      detail:
        'To show that you are an adult, $1 is held on your card and released at once. You are never charged.',
    },
    policy: 'Read the privacy policy',
    agree: 'I am %{name}’s parent or legal guardian, and I consent.',
    tickFirst: 'Tick the box to give your consent.',
    submit: 'Agree and continue',
  },
  consent: {
    title: 'Parental consent',
    subtitle: 'For %{name}',
    testMode: 'Test mode. Only test cards work, and no money moves.',
    toPay: {
      title: 'Check your card',
      message:
        '$1 is held and released at once, so you are never charged. If you are interrupted, you carry on from here with no second hold.',
      unreachable: 'We keep trying, and this screen updates by itself.',
      misconfigured:
        'The card processor refuses its requests. It is not your card. Tell whoever runs the server, whose log has the cause.',
    },
    paid: {
      title: 'Releasing the hold',
      message: 'Your card passed. This finishes by itself, even if you close the app.',
      unreachable: 'The $1 hold will be released as soon as it answers. Do not pay again.',
      misconfigured:
        'The $1 hold is released once whoever runs the server has mended it, so tell them. Do not pay again.',
    },
    unreachable: 'The card processor is not answering',
    misconfigured: 'This server is not set up right',
    noProcessor: {
      title: 'This server cannot check cards',
      message:
        'Consent needs a card check, so no device can be linked for %{name} yet. %{name} can still ride in carpools. Ask whoever runs the server to add a card processor. The privacy policy names them.',
    },
    otherPayer: 'Another guardian has begun this check. Only one of you needs to give a card.',
    openPage: 'Continue to the payment page',
    pageIsOpen: 'Finish on the payment page, or close it to come back.',
    popupBlocked:
      'The browser blocked the payment page. Allow pop-ups for this site, and try again.',
    progress: 'Step %{step} of 4: %{title}',
    steps: {
      created: 'Notice accepted',
      authorized: '$1 held',
      voided: 'Hold released',
      verified: 'Consent verified',
    },
    stepsToCome: { authorized: 'Hold $1', voided: 'Release the hold', verified: 'Verify consent' },
    failed: 'The card check did not pass',
    failures: {
      declined: 'The card was declined, and nothing was held. Try another card.',
      insufficientFunds: 'The card has too little money for a $1 hold. Try another card.',
      tooManyDeclines: 'Too many cards were declined, so the page was closed. Nothing was held.',
      expired: 'The payment page expired before a card passed. Nothing was held.',
      cancelled: 'The last check was stopped, because the guardian who began it has left.',
      captured: 'The $1 was charged by mistake, and has been refunded.',
      mismatch: 'The hold was not the one we asked for, so it was released.',
      withdrawn: 'Consent was withdrawn. Sharing stays off until it is given again.',
      testCard: 'The last check was made in test mode, so it does not count.',
    },
    retry: 'Retry',
    neverCharged: 'Done, and nothing was charged',
    record: 'Given by %{guardian} on %{when}, for version %{version} of the notice.',
    both: '%{first} and %{second}',
    formerGuardian: 'a former guardian',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Withdraw consent?',
    withdrawMessage:
      '%{name} stops sharing and their device is unlinked. Nobody sees their position or place any more, and a pickup for them ends. Their first name stays on carpools until you take them off their rides. Nothing is deleted. Giving consent again takes a new card check.',
    withdrawn: 'Consent withdrawn',
  },
};
