import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '@family/common/time';
import { Refusal } from '../../errors.js';
import { keepFirstValue } from '../../models/serverValues.js';

const ACCESS_LIFETIME_MS = 15 * MINUTE;
const MAX_KNOWN_TOKENS = 10_000;

/** The key is made on first start and kept in the database, where every server finds it. */
export function loadSigningKey(db) {
  return keepFirstValue(db, 'signingKey', randomBytes(32).toString('base64url'));
}

export function createTokens(key, clock) {
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is checked below, against the app's own clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  const seconds = (ms) => Math.floor(ms / SECOND);

  // A live phone shows the same token every 15 s, and its signature needs checking only once.
  const verified = new LRUCache({ max: MAX_KNOWN_TOKENS, memoMethod: (token) => verify(token) });
  function claimsOf(token) {
    try {
      return verified.memo(token);
    } catch {
      throw new Refusal(401, 'UNAUTHENTICATED', 'Sign in to go on.');
    }
  }

  // A refresh token is computed and not random, so a repeated refresh gets the same answer.
  function refreshToken(deviceId, count) {
    const stem = `${deviceId}.${count}`;
    return `${stem}.${createHmac('sha256', key).update(`refresh ${stem}`).digest('base64url')}`;
  }

  return {
    forAccount({ id, accountId, refreshCount }) {
      const now = clock.now();
      return {
        accessToken: sign({
          sub: accountId,
          did: id,
          iat: seconds(now),
          exp: seconds(now + ACCESS_LIFETIME_MS),
        }),
        refreshToken: refreshToken(id, refreshCount),
      };
    },

    /** A child cannot sign in again, so this lasts until the device is revoked. */
    forChildDevice: (deviceId, memberId) =>
      sign({ did: deviceId, mid: memberId, iat: seconds(clock.now()) }),

    /** The device that an access token or a child's token names. */
    deviceIdOf(token) {
      const claims = claimsOf(token);
      if (claims.exp * SECOND <= clock.now()) {
        throw new Refusal(401, 'TOKEN_EXPIRED', 'Your sign-in needs refreshing.');
      }
      return claims.did;
    },

    /** Whom rate limits count a token's calls against: its account, or else its child. */
    limitKeyOf(token) {
      const { sub, mid, did } = claimsOf(token);
      return sub ?? mid ?? did;
    },

    /** A secret of 32 hex digits that only this server can compute, the same for the same parts. */
    derive: (...parts) =>
      createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex').slice(0, 32),

    /** `{ deviceId, count }` for a refresh token that this server made, and otherwise null. */
    readRefreshToken(token) {
      const [deviceId, count] = token.split('.');
      const given = Buffer.from(token);
      const expected = Buffer.from(refreshToken(deviceId, count));
      const genuine = given.length === expected.length && timingSafeEqual(given, expected);
      return genuine ? { deviceId, count: Number(count) } : null;
    },
  };
}
