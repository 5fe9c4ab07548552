import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_SCHEME } from './links';

/**
 * Resolves when the guardian is back. The browser's result is ignored, because Android reports
 * "dismiss" even after a success.
 */
export async function openPaymentPage(url) {
  await openAuthSessionAsync(url, `${APP_SCHEME}consent-return`, { preferEphemeralSession: true });
}
