import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { TOO_MANY_BYTES } from '@family/common/schedules';
import { SECOND } from '@family/common/time';
import { Refusal } from '../errors.js';

const DOWNLOAD_IT = 'Download the calendar, and import that file.';

/**
 * Downloads calendars from public addresses. Each connection's address is checked after its
 * name is looked up, redirects included. `allowedAddresses` lets tests reach their own server.
 */
export function createCalendarFetcher({ allowedAddresses = [], timeoutMs = 15 * SECOND } = {}) {
  return {
    async fetch(url) {
      // These load on first use, since many servers never read a link.
      const { default: axios } = await import('axios');
      const agents = await import('request-filtering-agent');
      const filter = { allowIPAddressList: allowedAddresses };
      try {
        const { data } = await axios.get(url.replace(/^webcals?:/i, 'https:'), {
          adapter: 'http',
          httpAgent: new agents.RequestFilteringHttpAgent(filter),
          httpsAgent: new agents.RequestFilteringHttpsAgent(filter),
          // Through a proxy, the agents would check the proxy's address and not the calendar's.
          proxy: false,
          headers: { Accept: 'text/calendar, */*;q=0.5', 'User-Agent': 'FamilyLocationCarpool' },
          responseType: 'arraybuffer',
          maxContentLength: MAX_SCHEDULE_BYTES,
          maxRedirects: 5,
          signal: AbortSignal.timeout(timeoutMs),
        });
        return data;
      } catch (error) {
        throw toRefusal(error);
      }
    },
  };
}

/** The error itself goes no further: it holds the link, which is the calendar's password. */
function toRefusal({ code, message, response }) {
  if (/^DNS lookup .* is not allowed/.test(message)) {
    const reason = `That link leads to a private address, which is not allowed. ${DOWNLOAD_IT}`;
    return new Refusal(422, 'URL_PRIVATE', reason);
  }
  if (message.startsWith('maxContentLength')) {
    return new Refusal(413, 'SCHEDULE_TOO_LARGE', TOO_MANY_BYTES);
  }
  return new Refusal(422, 'URL_UNREACHABLE', whyUnreachable(code, response?.status));
}

function whyUnreachable(code, status) {
  if (status === 401 || status === 403) return `That link needs a sign-in. ${DOWNLOAD_IT}`;
  if (status === 404 || status === 410) {
    return 'There is nothing at that link. Copy it again from the team’s app.';
  }
  if (status >= 400) return `That site answered with error ${status}. Try again later.`;
  if (code === 'ERR_CANCELED') return 'That site took too long to answer. Try again later.';
  return 'That link could not be opened. Check it, and try again.';
}
