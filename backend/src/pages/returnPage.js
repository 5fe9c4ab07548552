import { html } from './html.js';

const PHONE_APP = 'familycarpool://consent-return';
const BROWSER_APP = '/app/';

// The browser version opens the payment page as a popup, and the phone app in an in-app browser.
const script = `
if (window.opener) window.close();
else location.replace(matchMedia('(pointer: coarse)').matches ? '${PHONE_APP}' : '${BROWSER_APP}');
`;

/** The same for every visitor: anyone can open it, so it says nothing about any consent. */
export const returnPage = {
  title: 'Back to the app',
  script,
  body: html`<h1>Back to the app</h1>
    <p>The app shows how the card check went and what comes next. You can close this page.</p>
    <a class="button main" href="${PHONE_APP}">Open the app</a>
    <a class="button" href="${BROWSER_APP}">Continue in this browser</a>`,
};
