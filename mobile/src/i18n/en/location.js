export default {
  tracking: {
    alertChannel: 'Arrivals, pickups and carpools',
    service: {
      title: 'Family Carpool is on',
      body: 'Open the app to see who can see you.',
    },
    openApp: {
      title: 'Tap to turn alerts back on',
      body: 'The phone restarted the app. Until you open it, alerts come late and nobody can see you live.',
    },
    reach: {
      reachable: 'Alerts reach this phone while the app is closed',
      unreachable: 'Alerts come only while the app is open',
      why: {
        browser: 'A browser hears nothing once its page is closed.',
        notifications: 'Notifications are off.',
        paused: 'Sharing is paused, so the app does not run in the background.',
        otherDevice: 'Only the phone that you share from runs in the background.',
        undetermined: 'The app can stay running only with access to location.',
        denied: 'The app can stay running only with access to location.',
        servicesOff: 'The app can stay running only while location services are on.',
        standby: 'Standby is off, so alerts wait until this phone moves.',
        starting: 'The app has not heard from the server yet.',
      },
    },
    notifications: {
      title: 'Notifications',
      hint: 'Arrivals, pickups and carpools',
      deniedHint: 'Turned off in the phone’s settings',
      bannerTitle: 'Notifications are off',
      bannerMessage: 'You will not hear of arrivals or pickups while the app is closed.',
      turnOn: 'Turn on notifications',
    },
    standby: {
      title: 'Standby',
      hint: 'Keeps the app running, with no GPS. The location indicator stays on.',
      turnOn: 'Turn on standby',
      offTitle: 'Turn off standby?',
      offMessage:
        'While this phone lies still with the app closed, it will get no arrival alerts or pickup updates, and your family will not see it live. Your own arrivals are still sent.',
      offConfirm: 'Turn off',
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
        messageWithNoAction: 'Sharing has stopped. Allow location in this browser’s site settings.',
      },
      servicesOff: {
        title: 'Location services are off',
        message: 'Sharing has stopped. Turn on location for this phone in Settings.',
        messageWithNoAction: 'This browser gives a location only to a secure (https) address.',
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
        messageWithNoAction: 'Nobody can see where you are. A guardian can turn it back on.',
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
          'Your family hears that you have arrived only if your location is shared in the background. On the next screen, choose “Allow all the time”.',
      },
      standby: {
        title: 'Share when the app is closed',
        message:
          'Your family hears that you have arrived only if your location is shared in the background. On the next screen, choose “Always”. The location indicator then stays on, because that lets alerts reach you. It uses no GPS, and you can turn it off in Settings.',
      },
      notifications: {
        title: 'Hear about arrivals and pickups',
        message: 'Without notifications, alerts appear only inside the app.',
      },
    },
  },
};
