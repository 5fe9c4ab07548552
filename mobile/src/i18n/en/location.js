export default {
  tracking: {
    alertChannel: 'Arrivals, pickups and carpools',
    moreAlerts: { one: 'And 1 more in Alerts', other: 'And %{count} more in Alerts' },
    service: {
      title: 'Family Carpool is on',
      body: 'Open the app to see who can see you.',
    },
    reminder: {
      title: 'Start your drive',
      body: 'Open the app so that riders’ families can follow you for %{name}.',
    },
    card: {
      oneWatcher: 'Live: %{first} is looking',
      twoWatchers: 'Live: %{first} and %{second} are looking',
      manyWatchers: 'Live: %{count} people are looking',
      pickup: 'Live: a pickup is under way',
      leg: 'Live: you are driving a carpool',
      lingering: 'Going back to rest',
      burst: 'Checking a place',
      rest: 'Resting',
      starting: 'Waiting for the server',
      minutes: '%{count} min of high accuracy today',
      pageOnly: 'Shares while this page is open',
      waitingToUpload: 'Positions are saved until the server answers',
    },
    banner: {
      settings: 'Settings',
      undetermined: {
        title: 'You are not on the map yet',
        message: 'Turn on location so that your family can see you.',
        action: 'Turn on',
      },
      denied: {
        title: 'Location access is denied',
        message: 'Sharing has stopped. Allow location in Settings to share again.',
        browserMessage: 'Sharing has stopped. Allow location in this browser’s site settings.',
      },
      servicesOff: {
        title: 'Location services are off',
        message: 'Sharing has stopped. Turn on location for this phone in Settings.',
        browserMessage: 'This browser gives a location only to a secure (https) address.',
      },
      approximate: {
        title: 'Your location is approximate',
        message: 'Your pin can be far off and arrivals are missed. Turn on precise location.',
      },
      whileUsing: {
        title: 'Arrivals are unreliable',
        message: 'Location is allowed only while using the app. Allow it all the time in Settings.',
      },
      paused: {
        title: 'Sharing is paused',
        message: 'Nobody can see where you are. Alerts come only while the app is open.',
        childMessage: 'Nobody can see where you are. A guardian can turn it back on.',
        action: 'Resume',
      },
      otherDevice: {
        title: 'Not sharing from this device',
        message:
          'Your pin follows another of your devices. Alerts come here only while the app is open.',
        action: 'Share from this phone',
        browserAction: 'Share from this browser',
      },
    },
    steps: {
      notNow: 'Not now',
      location: {
        title: 'Share your location',
        message:
          'Only the people listed under Visibility can see it. GPS rests until one of them is looking, and history is deleted after 90 days.',
      },
      always: {
        title: 'Share when the app is closed',
        message:
          'Your family hears that you have arrived only if your location is shared in the background. On the next screen, choose “Always” or “Allow all the time”.',
      },
      notifications: {
        title: 'Hear about arrivals and pickups',
        message: 'Without notifications, alerts appear only inside the app.',
      },
    },
  },
};
