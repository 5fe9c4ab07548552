import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_SCHEME } from './links';

/** Resolves when the guardian is back. Android reports "dismiss" after a success, so says no more. */
export async function openPaymentPage(url) {
  await openAuthSessionAsync(url, `${APP_SCHEME}consent-return`, { preferEphemeralSession: true });
}
