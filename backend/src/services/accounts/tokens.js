import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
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
  const known = new Map();
  function claimsOf(token) {
    if (!known.has(token)) {
      if (known.size >= MAX_KNOWN_TOKENS) known.clear();
      known.set(token, verify(token));
    }
    return known.get(token);
  }

  // Worked out and not drawn at random, so a repeated refresh gets the same answer.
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
    forChildDevice: (deviceId) => sign({ did: deviceId, iat: seconds(clock.now()) }),

    /** The device that an access token or a child's token names. */
    deviceIdOf(token) {
      let claims;
      try {
        claims = claimsOf(token);
      } catch {
        throw new Refusal(401, 'UNAUTHENTICATED', 'Sign in to go on.');
      }
      if (claims.exp * SECOND <= clock.now()) {
        throw new Refusal(401, 'TOKEN_EXPIRED', 'Your sign-in needs refreshing.');
      }
      return claims.did;
    },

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
