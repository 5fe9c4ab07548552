import { t } from '../i18n';

const CLOSED_CHECK_MS = 200;

// The web side of expo-web-browser throws on a plain-HTTP address, such as a laptop on home Wi-Fi.

/** Resolves when the popup closes. A browser allows it only straight after a tap. */
export async function openPaymentPage(url) {
  const popup = window.open(url, 'card-check', 'popup,width=480,height=760');
  if (!popup) throw new Error(t('consent.popupBlocked'));
  while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, CLOSED_CHECK_MS));
}
