export default {
  eta: { exact: '%{count} min away', approximate: '%{count} min away (approximate)' },
  pickup: {
    title: 'On my way',
    who: 'Who are you picking up?',
    explanation:
      'They see your ETA, and get an update when you are about 10 and 2 minutes away. It ends when you arrive, or after 90 minutes.',
    toTheirPosition: 'To where they are',
    choosePlace: 'Choose a place to meet',
    whereTitle: 'Where will you meet?',
    whereMessage: 'You cannot see where %{name} is, so choose one of your places.',
    noPlaces: 'You cannot see where %{name} is. A guardian can add a place to meet at, in Places.',
    meetingAt: 'Meeting at %{place}',
    driver: { activeTitle: 'On your way to %{name}', endedTitle: 'Picking up %{name}' },
    rider: { activeTitle: '%{name} is on the way', endedTitle: 'Pickup by %{name}' },
    states: { arrived: 'Arrived', cancelled: 'Cancelled', expired: 'Timed out after 90 minutes' },
    noEta: 'Waiting for a position',
    oldEta: '%{eta}, as of %{ago}',
    details: 'Details',
    cancel: 'Cancel pickup',
    emptyTitle: 'Nobody to pick up yet',
    emptyMessage: 'Once someone joins your family, one tap tells them that you are coming.',
  },
};
