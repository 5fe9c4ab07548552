export default {
  roles: { guardian: 'Guardian', teen: 'Teen', child: 'Child' },
  age: {
    birthYear: 'Birth year',
    hasTurned13: 'They have already had their 13th birthday',
    isTeenOrOlder: 'I am 13 or older',
    confirmTeenOrOlder: 'Only people who are 13 or older can have an account.',
    isAdult: 'I am 18 or older',
    confirmAdult: 'A guardian has to be 18 or older.',
  },
  createFamily: {
    title: 'Welcome, %{name}',
    subtitle: 'Start your family’s map, or join one.',
    way: 'Your family',
    create: 'Start a family',
    join: 'Join by invite',
    name: 'Family name',
    nameHint: 'Families in your carpools see this name.',
    submit: 'Create family',
    why: {
      removed:
        'A guardian removed you from your family, and your location history was deleted. You need a new invite to go back.',
      familyDeleted:
        'Your family was deleted with its only guardian’s account, and so was your location history.',
    },
    link: 'Invite link',
    linkHint: 'Paste the link that a guardian sent you.',
  },
  invite: {
    title: 'Your invite',
    refused: 'This invite does not work',
    askAgain: 'Ask the person who sent it for a new link.',
    from: 'It is for the server %{host}.',
    used: 'It was already used.',
    usedByYou: 'If that was you, sign in. If not, ask the person who sent it for a new link.',
    hasAccount: 'An account was already created with this invite. Sign in to it to join.',
    nothingToDo: 'You have no more need of this link.',
    firstFamily: {
      title: 'Start your family',
      subtitle: 'You are invited by the person who runs this server.',
      sharing: 'Create an account, and then a family. You can invite everyone else yourself.',
      joined: 'Your account is ready',
    },
    teen: {
      joined: 'You are already in %{family}',
      title: 'Join %{family}',
      subtitle: 'You are invited as a teen.',
      sharing:
        'Only the family’s guardians will see where you are. You can always check who sees you, and turn anyone off.',
    },
    guardian: {
      joined: 'You are already in %{family}',
      title: 'Join %{family}',
      subtitle: 'You are invited as a guardian.',
      sharing:
        'Everyone in the family will see where you are. You can always check who sees you, and turn anyone off.',
    },
    carpool: {
      joined: 'Your family is already in %{carpool}',
      title: 'Join %{carpool}',
      subtitle: '%{family} invites your family to this carpool.',
      sharing:
        'The other families will see your family’s name and the first names of your drivers and riders. They see a driver’s position only during a ride that the driver claimed.',
    },
    signUp: 'Create an account to join',
    signIn: 'I already have an account',
    joinFamily: 'Join family',
    joinCarpool: 'Join carpool',
    familyFirst: 'A carpool is made of families. Create yours, and this invite opens again.',
    createFamily: 'Create my family',
    guardiansOnly: 'Only a guardian can join a carpool. Pass this link to one of yours.',
    alreadyIn: 'You are already in %{family}. To join another family, leave it first in Settings.',
  },
  inviteLink: {
    terms: 'Whoever opens this link first can join, so send it privately. Expires: %{when}.',
    share: 'Share link',
    copy: 'Copy link',
    copied: 'Link copied',
    copyFailed: 'The link could not be copied. Select it and copy it yourself.',
  },
  addMember: {
    title: 'Add someone',
    who: 'Who are you adding?',
    about: {
      teen: 'Ages 13 to 17. They join with their own account, and at first only guardians see them.',
      child:
        'Under 13. They need no account: you give consent, then link their device with a QR code.',
      guardian:
        'An adult who can do all that you can: see the children, add people and edit places.',
    },
    tooYoung: 'Someone under 13 cannot have an account. Add them as a child instead.',
    addChild: 'Add a child',
    createLink: 'Create invite link',
    sendLink: 'Send this link',
    message: 'Join %{family} on Family Carpool:',
    openInvites: 'Open invites',
    inviteFor: { teen: 'Teen invite', guardian: 'Guardian invite', carpool: 'Carpool invite' },
    expires: 'Expires %{when}',
    show: 'Show link',
    showNamed: 'Show link: %{kind}',
    revoke: 'Revoke',
    revokeNamed: 'Revoke: %{kind}',
    revokeTitle: 'Revoke this invite?',
    revokeMessage: 'Its link stops working at once.',
    revoked: 'Invite revoked',
    guardiansOnly: 'Only guardians add people',
    askGuardian: 'Ask a guardian in your family to send the invite.',
  },
  removeMember: {
    action: 'Remove from the family',
    title: 'Remove %{name}?',
    message: 'Their location history is deleted, and they need a new invite to come back.',
    done: '%{name} was removed',
  },
  status: {
    atPlace: 'At %{place}',
    lastAtPlace: 'Last at %{place}',
    live: { label: 'Live', explanation: 'The position updates about every 15 seconds.' },
    waiting: {
      label: 'Waiting for the phone',
      explanation:
        'It has been asked for a fresh position. A still phone may not answer until it moves.',
    },
    resting: {
      label: 'Resting since %{since}',
      explanation: 'The phone is saving its battery, and reports again when it moves.',
    },
    silent: {
      label: 'Not heard from since %{since}',
      explanation: 'The phone may be lying still, switched off or out of signal.',
    },
    locationOff: {
      label: 'Location turned off',
      explanation: 'The phone is not letting this app use its location.',
    },
    notLinked: {
      label: 'No device linked',
      explanation: 'Nothing is shared until a guardian sets up a device.',
    },
    signedOut: {
      label: 'Signed out',
      explanation: 'Nothing is shared until they sign in again.',
    },
    noneSharing: {
      label: 'No device is sharing',
      explanation: 'The device that sent this position was signed out, and no other has sent one.',
    },
    lastKnown: {
      label: 'Last known at %{since}',
      explanation: 'This device is not getting updates, so the position may have changed.',
    },
    noPosition: {
      label: 'No position yet',
      explanation: 'A pin appears once the phone is set up and allows location.',
    },
    needsConsent: {
      label: 'Waiting for consent',
      explanation: 'Nothing is collected until a guardian gives consent.',
    },
    paused: {
      label: 'Sharing paused',
      explanation: 'Nobody sees a position until sharing is turned back on.',
    },
    notSharing: {
      label: 'Not sharing with you',
      explanation: 'Their position is hidden from you.',
    },
  },
};
