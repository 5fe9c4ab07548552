/** A phone's camera reads QR codes by itself. The browser twin has a reader to fetch. */
export async function prepareQrReader() {}
