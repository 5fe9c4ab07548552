export default {
  visibility: {
    title: 'Who can see %{whom}',
    me: 'me',
    canSee: 'Can see %{whom}',
    cannotSee: 'Cannot see %{whom}',
    nobody: 'Nobody.',
    sees: {
      both: 'Live location and place arrivals',
      live: 'Live location only',
      places: 'Place arrivals only',
      nothing: 'Sees nothing',
    },
    switches: { live: 'Live location', places: 'Place arrivals' },
    pause: 'Pause sharing',
    pauseHint: 'Hides the pin from everyone, carpools included',
    paused: 'Sharing is paused. No positions are recorded, and nobody sees the pin.',
    pauseQueued:
      'This device has stopped recording. Your family still sees your last position until you are back online.',
    pauseQueuedElsewhere: 'Your other device goes on sharing until this one is back online.',
    resumeQueued: 'Your family sees you again once you are back online.',
    notSaved: 'That switch was not changed. %{reason}',
    neverCovert: 'Someone who is turned off sees “Not sharing with you”.',
    askGuardian: 'A guardian can change this for you.',
    shares: 'While driving',
    share: {
      pickup: '%{name} sees your ETA',
      leg: 'Riders’ guardians in %{name} see your position',
    },
  },
};
