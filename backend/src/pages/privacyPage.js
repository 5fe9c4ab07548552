import { NOTICE_VERSION } from '@family/common/consentInputs';
import { RETENTION_MS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { html } from './html.js';

const KEPT_DAYS = RETENTION_MS / DAY;

const POLICY = {
  'What is collected, and why': [
    'For an adult or teen: an email address, a display name and a hash of the password, to sign in. For a teen, also a birth year.',
    'For a child under 13: a first name and a birth year, entered by a guardian. A child has no account.',
    'For anyone who shares location: position, its accuracy and time, battery level and the state of the location permission, to draw the map, announce arrivals and work out pickup times.',
    'What the family makes: places, arrivals and departures, alerts, pickups, carpools and imported schedules. Each device has a random id, so that it can be signed out or removed.',
  ],
  'Who sees it': [
    'Members of your own family, as listed on the Visibility screen. By default only guardians see a teen.',
    'Other families in a carpool see the family name and the first names of drivers and riders. A child’s first name is shown only after a guardian agrees to that separately. They never see a rider’s position.',
    'The guardians of a leg’s riders see its driver’s position from 15 minutes before the leg’s window until it ends.',
    'The operator of this server can reach its database. There are no ads and no tracking, and nothing is sold or used for profiling.',
    'On a phone, the map picture comes from Apple or Google, which learns the area on screen.',
  ],
  'Consent for a child': [
    'No location is collected from a child until a guardian has read the notice, agreed and passed a card check.',
    'The check is a $1 hold that is released at once and never charged. Your bank may show it as pending for a few days.',
    'The card goes to the card processor, Stripe, and never to this server. The processor gets a random id and nothing about the child.',
    'The record of consent holds the guardian, the time, the version of the notice and the processor’s ids.',
  ],
  'How long it is kept': [
    `Positions, arrivals and departures, pickups and alerts are deleted after ${KEPT_DAYS} days.`,
    'Accounts, profiles, places, carpools and the record of consent are kept until they are deleted in the app.',
  ],
  'Your choices': [
    'From a child’s profile, a guardian can review, export or delete the child’s data at any time.',
    'Withdrawing consent there stops the child’s sharing and unlinks their device, and deletes nothing.',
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
