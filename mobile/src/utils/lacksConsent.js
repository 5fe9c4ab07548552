/** Whether this is a child who shares nothing because their consent is not verified. */
export function lacksConsent({ role, consentStatus }) {
  return role === 'child' && consentStatus !== 'verified';
}
