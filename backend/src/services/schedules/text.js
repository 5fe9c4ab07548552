import { createHash } from 'node:crypto';
import { isInvisible } from '@family/common/inputs';
import { MAX_EVENT_LOCATION_LENGTH, MAX_EVENT_TITLE_LENGTH } from '@family/common/schedules';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** One line with single spaces and nothing invisible. */
export function tidy(text) {
  const line = text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return isInvisible(line) ? '' : line;
}

function shorten(text, max) {
  if (text.length <= max) return text;
  const characters = [...text];
  return characters.length <= max ? text : `${characters.slice(0, max - 1).join('')}…`;
}

/** A value from the file, to be named in a reason. */
export function quote(text) {
  return `“${shorten(tidy(text), 40)}”`;
}

export function toTitle(text) {
  return shorten(tidy(text), MAX_EVENT_TITLE_LENGTH) || 'Untitled event';
}

/** The lines of an address are joined with commas. */
export function toLocation(text) {
  const lines = text.split('\n').map((line) => tidy(line).replace(/ ?,$/, ''));
  return shorten(lines.filter(Boolean).join(', '), MAX_EVENT_LOCATION_LENGTH);
}

/** Text without its letter case and punctuation, for telling whether two names are the same. */
export function wordsOf(text) {
  return (
    text
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.join(' ') ?? text
  );
}

/**
 * Events with the same key are duplicates: the same date, start and title. A title that we made
 * up does not tell two games apart, so then the location has to be the same too.
 */
export function duplicateKey({ start, title, location, madeUpTitle }) {
  return `${start} ${tidy(title).toLowerCase()}${madeUpTitle ? `\n${wordsOf(location)}` : ''}`;
}

export function digest(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 16);
}
