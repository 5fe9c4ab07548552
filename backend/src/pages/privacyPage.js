import { NOTICE_VERSION } from '@family/common/consentInputs';
import { RETENTION_MS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { html } from './html.js';

const KEPT_DAYS = RETENTION_MS / DAY;

const POLICY = {
  'What is collected, and why': [
    'For an adult or teen: an email address, a display name, and hashes of the password and of any recovery code, to sign in. For a teen, also a birth year.',
    'For a child under 13: a first name and a birth year, entered by a guardian. A child has no account.',
    'For anyone who shares location: position, its accuracy and time, battery level, the state of the location permission and when the phone was last heard from, to draw the map, announce arrivals and work out pickup times. Speed is used to tell passing a place from arriving there, and is not kept in the history.',
    'What the family makes: places, arrivals and departures, alerts, pickups and where they are going, carpools, events and imported schedules.',
    'When sharing was paused or a viewer was turned off, so that those times stay hidden. Each device has a random id, so that it can be signed out or removed.',
  ],
  'Who sees it': [
    'Members of your own family, as listed on the Visibility screen. By default only guardians see a teen.',
    'A child’s guardians can see each of the child’s days as stays and trips on a map. They are told when the child’s phone is low on battery, has location turned off or has gone silent. Nobody gets such a history of a teen or an adult.',
    'The operator of this server can reach its database and its backup. There are no ads and no tracking, and nothing is sold or used for profiling.',
    'Addresses, street names and driving times are worked out on this server, and no other service is asked for them.',
    'On a phone, the map picture comes from Apple or Google, which learns the area on screen. Tapping Directions gives that one destination to a maps app.',
  ],
  'What a carpool shares': [
    'Other families in a carpool see its events and destination, the family name, how many drives the family has taken, and the first names of drivers and riders. A child’s first name is shown only after a guardian agrees to that separately. They never see a rider’s position.',
    'A family may give each carpool one stop: a point, a label, and an optional note and phone number. Outside that family, only the driver of a ride that one of its riders is on sees the stop, from the claim until the ride ends or is released. The driver’s phone keeps a copy for that long, to work with no signal. The guardians of the other riders see the driver stop there.',
    'The driver marks each rider as aboard, dropped off or absent. Only that driver, the rider and the rider’s guardians see the mark and its time.',
    'The guardians of a ride’s riders see its driver’s position from 15 minutes before the ride’s window until it ends. In that time they and their riders are also told how far away the driver is.',
    'If the organizer follows a calendar link, this server keeps the link and reads it every hour. The app shows only the name of its site.',
  ],
  'Consent for a child': [
    'No location is collected from a child until a guardian has read the notice, agreed and passed a card check.',
    'The check is a $1 hold that is released at once and never charged. Your bank may show it as pending for a few days.',
    'The card goes to the card processor, Stripe, and never to this server. The processor gets a random id and nothing about the child.',
    'The record of consent holds the guardians who began the check and opened its payment page, the time, the version of the notice, the number of declined cards and the processor’s ids. The time of each check is also noted for the account, to limit misuse.',
  ],
  'How long it is kept': [
    `Positions, arrivals and departures, pickups, alerts, riders’ marks and an account’s times of card checks are deleted after ${KEPT_DAYS} days.`,
    'Accounts, profiles, places, carpools and the record of consent are kept until they are deleted in the app.',
    'A stop is erased when its family removes it or leaves the carpool, or when its only rider is deleted. A calendar link is erased when its family stops following it or leaves.',
  ],
  'Your choices': [
    'From a child’s profile, a guardian can review, export or delete the child’s data at any time. That includes the stops, marks and alerts that name the child.',
    'Withdrawing consent there stops the child’s sharing, hides their position from everyone and unlinks their device. It deletes nothing, and their first name stays on carpools until they are taken off their rides.',
    'Teens and guardians can pause sharing, turn off any viewer, or delete their account in Settings.',
  ],
};

function contact({ name, email, phone, address }) {
  const lines = [
    name && html`<strong>${name}</strong>`,
    address,
    email && html`<a href="mailto:${email}">${email}</a>`,
    phone,
  ].filter(Boolean);
  if (lines.length > 0) return lines.map((line) => html`<p>${line}</p>`);
  return html`<p>The operator has given no contact details. Ask whoever set up this server.</p>`;
}

export function privacyPage(operator) {
  const sections = Object.entries(POLICY).map(
    ([heading, points]) =>
      html`<section>
        <h2>${heading}</h2>
        <ul>
          ${points.map((point) => html`<li>${point}</li>`)}
        </ul>
      </section>`,
  );
  return {
    title: 'Privacy policy',
    body: html`<h1>Privacy policy</h1>
      <p>Family Location Carpool, version ${NOTICE_VERSION} of this policy.</p>
      ${sections}
      <section>
        <h2>Who runs this server</h2>
        ${contact(operator)}
      </section>`,
  };
}
