import { html, sendPage } from '../src/pages/html.js';
import { TEST_CARDS } from './cards.js';
import { Refusal } from './payments.js';

const NOT_A_TEST_CARD = 'Use one of the test cards below. Real cards are not accepted here.';

const inFours = (number) => number.match(/.{4}/g).join(' ');
const priceOf = ({ amount, currency }) =>
  new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount / 100);
const wayBack = (url) => html`<a class="button" href="${url}">Back to the app</a>`;

function cardForm(checkout, error) {
  const choices = TEST_CARDS.map(
    ({ number, label }) =>
      html`<button class="choice" name="cardNumber" value="${number}">
        ${label} <span>${inFours(number)}</span>
      </button>`,
  );
  return html`<p>${checkout.note}</p>
    <section>
      <form method="post">
        <label for="cardNumber">Card number</label>
        <input
          id="cardNumber"
          name="cardNumber"
          inputmode="numeric"
          autocomplete="off"
          required
          ${error && html`aria-invalid="true" aria-describedby="problem"`}
        />
        ${error && html`<p id="problem" class="error" role="alert">${error}</p>`}
        <button class="main">Authorize ${priceOf(checkout)}</button>
      </form>
    </section>
    <section>
      <h2>Or choose a test card</h2>
      <form method="post">${choices}</form>
    </section>
    ${wayBack(checkout.cancelUrl)}`;
}

function challengeForm(checkout) {
  return html`<section>
      <h2>3-D Secure</h2>
      <p>A real bank would now ask you to confirm that this is your card.</p>
      <form method="post">
        <button class="main" name="challenge" value="pass">Confirm</button>
        <button name="challenge" value="fail">Fail the confirmation</button>
      </form>
    </section>
    ${wayBack(checkout.cancelUrl)}`;
}

function content(checkout, error) {
  const { status, intent, successUrl, cancelUrl } = checkout;
  if (status === 'complete') {
    return html`<p>This card check is already done.</p>
      ${wayBack(successUrl)}`;
  }
  if (status === 'expired') {
    return html`<p>This page has expired. Start the card check again from the app.</p>
      ${wayBack(cancelUrl)}`;
  }
  if (intent?.status === 'requires_action') return challengeForm(checkout);
  return cardForm(checkout, error ?? intent?.error?.message);
}

function send(reply, heading, body) {
  return sendPage(reply, {
    title: `${heading} (test mode)`,
    body: html`<p class="notice">Test mode. No money moves. Do not enter a real card.</p>
      <h1>${heading}</h1>
      ${body}`,
  });
}

function show(reply, checkout, error) {
  if (checkout.status === 'expired') reply.code(410);
  return send(reply, checkout.title, content(checkout, error));
}

function errorHandler(error, request, reply) {
  if (!(error instanceof Refusal)) throw error;
  const advice = html`<p>Start the card check again from the app.</p>`;
  return send(reply.code(error.status), 'No such payment page', advice);
}

/** The hosted page. Posting `cardNumber` to it pays. */
export function addPaymentPage(app, { payments }) {
  app.get('/pay/:id', { errorHandler }, async ({ params }, reply) =>
    show(reply, payments.read(params.id)),
  );

  app.post('/pay/:id', { errorHandler }, async ({ params: { id }, body }, reply) => {
    const digits = String(body?.cardNumber).replace(/[\s-]/g, '');
    const card = TEST_CARDS.find(({ number }) => number === digits);
    if (!card && !body?.challenge) return show(reply.code(400), payments.read(id), NOT_A_TEST_CARD);

    const checkout = card
      ? payments.submitCard(id, card.outcome)
      : payments.answerChallenge(id, body.challenge === 'pass');
    if (checkout.status === 'expired') return show(reply, checkout);
    return reply.redirect(checkout.status === 'complete' ? checkout.successUrl : `/pay/${id}`, 303);
  });
}
