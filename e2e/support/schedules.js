import { fixture } from '../../backend/test/schedules/reading.js';

export const NEXT_YEAR = new Date().getFullYear() + 1;

/** Ten rows, of which one ends before it starts, all still to come. */
export const tenRowSchedule = () =>
  fixture('acceptance-10.csv').toString().replaceAll('2027', NEXT_YEAR);

/** Picks a file on the import screen. */
export async function chooseSchedule(page, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
