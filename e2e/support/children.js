import { writeFile } from 'node:fs/promises';

const FRAME = 480;

export const button = (page, name) => page.getByRole('button', { name });
export const qrCode = (page) => page.getByRole('img', { name: /^QR code/ });

export async function acceptNotice(page) {
  await page.getByRole('checkbox', { name: /I consent/ }).click();
  await button(page, 'Agree and continue').click();
}

export async function openPaymentPage(page) {
  const popup = page.waitForEvent('popup');
  await button(page, 'Continue to the payment page').click();
  return popup;
}

export async function submitCard(popup, cardNumber) {
  await popup.getByLabel('Card number').fill(cardNumber);
  await button(popup, 'Authorize $1.00').click({ noWaitAfter: true });
}

/** Chromium's flags for a camera that sees the video in `file`. */
export const fakeCameraArgs = (file) => [
  // The headless shell has no camera prompt, and gives no camera unless one is faked.
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Holds the QR code, as this page draws it, in front of the fake camera. */
export async function showToCamera(page, file) {
  const picture = [...(await qrCode(page).screenshot())];
  const brightness = await page.evaluate(
    async ([bytes, size]) => {
      const canvas = new OffscreenCanvas(size, size).getContext('2d');
      canvas.drawImage(
        await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        0,
        0,
        size,
        size,
      );
      return [...canvas.getImageData(0, 0, size, size).data.filter((_, at) => at % 4 === 1)];
    },
    [picture, FRAME],
  );
  const header = `YUV4MPEG2 W${FRAME} H${FRAME} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((FRAME * FRAME) / 2, 128);
  await writeFile(file, Buffer.concat([Buffer.from(header), Buffer.from(brightness), noColour]));
}
