export const APP_SCHEME = 'familycarpool://';
export const WEB_FOLDER = 'app';

// A host is plain ASCII with no user name before it, so the one shown is the one that is called.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(:\d{1,5})?\.?(?:[/?#]|$)/;
const USUAL_PORTS = { http: ':80', https: ':443' };
// A code is letters and digits, so a link ends before the punctuation of a sentence around it.
const LINK = /\/(join|link)\/([a-z\d]+)(?:\?server=([\w%.:/-]+))?/i;

/** The origin in a typed address or a link, with https:// if it names none. Otherwise null. */
export function readServerAddress(text) {
  const [, scheme = 'https', host, port = ''] = text.trim().toLowerCase().match(ADDRESS) ?? [];
  return host ? `${scheme}://${host}${port === USUAL_PORTS[scheme] ? '' : port}` : null;
}

/** An address as people are shown it. Plain HTTP stays visible. */
export function hostOf(address) {
  return address.replace('https://', '');
}

/**
 * `{ kind, code, server }` for the first of our links in a text, or null. `kind` is 'join' for an
 * invite and 'link' for a child's device, and `server` is null when the link names none.
 */
export function readLink(text) {
  const match = text.match(LINK);
  if (!match) return null;
  const [, kind, code, named] = match;
  const before = text.slice(0, match.index).match(/https?:\/\/\S+$|[\w.:-]+\/app$/i)?.[0] ?? '';
  const server = named ? new URLSearchParams(`server=${named}`).get('server') : before;
  return { kind: kind.toLowerCase(), code, server: readServerAddress(server) };
}

/** `{ code, server? }` for a pasted invite link or message, or for a bare code. */
export function inviteIn(text) {
  const link = readLink(text);
  if (link?.kind === 'join') return routeForLink(link).params;
  return { code: text.trim().replace(/\.$/, '') };
}

/** The screen that a result of `readLink` opens. */
export function routeForLink({ kind, code, server }) {
  return {
    name: kind === 'join' ? 'Invite' : 'LinkDevice',
    params: { code, ...(server && { server }) },
  };
}
