export const APP_SCHEME = 'familycarpool://';
export const WEB_FOLDER = 'app';

/** The code in a pasted invite link or message, or the text itself if it is a bare code. */
export function inviteCodeIn(text) {
  return text.match(/\/join\/([^\s/?#]+)/)?.[1] ?? text.trim();
}

/** The code in a device setup link, or null if the text holds no such link. */
export function deviceCodeIn(text) {
  return text.match(/\/link\/([^\s/?#]+)/)?.[1] ?? null;
}
