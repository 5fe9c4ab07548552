/** The processor's published test numbers. Any other number is refused, and none is stored. */
export const TEST_CARDS = [
  { number: '4242424242424242', outcome: 'pass', label: 'Passes' },
  { number: '4000000000000002', outcome: 'generic_decline', label: 'Is declined' },
  { number: '4000000000009995', outcome: 'insufficient_funds', label: 'Has no funds' },
  { number: '4000000000003220', outcome: 'challenge', label: '3-D Secure' },
];

export const PAYMENT_ERRORS = {
  generic_decline: {
    code: 'card_declined',
    decline_code: 'generic_decline',
    message: 'Your card was declined.',
  },
  insufficient_funds: {
    code: 'card_declined',
    decline_code: 'insufficient_funds',
    message: 'Your card has insufficient funds.',
  },
  failed_challenge: {
    code: 'payment_intent_authentication_failure',
    message: 'Your bank could not confirm that this is your card.',
  },
};
