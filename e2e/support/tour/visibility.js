import { stop } from './stop.js';

export default function visibilityStops({ sam }) {
  return {
    visibility: stop(sam, 'visibility', 'Cannot see me'),
    'visibility-offline-pause': stop(
      sam,
      'visibility',
      'This device has stopped recording',
      async (page) => {
        await page.getByText('Cannot see me').waitFor();
        await page.context().setOffline(true);
        await page.getByRole('switch', { name: 'Pause sharing' }).click();
      },
    ),
  };
}
