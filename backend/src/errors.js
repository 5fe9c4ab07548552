/** A failure that the caller is meant to read: an HTTP status, a stable code and a sentence. */
export class Refusal extends Error {
  constructor(status, code, message, field) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }

  toJSON() {
    return { error: this.message, code: this.code, field: this.field };
  }
}

/** This is also the answer for someone else's id, so that nobody learns which ids exist. */
export function notFound() {
  return new Refusal(404, 'NOT_FOUND', 'That was not found. It may have been removed.');
}

export function forbidden(message, code = 'FORBIDDEN') {
  return new Refusal(403, code, message);
}

export function conflict(code, message) {
  return new Refusal(409, code, message);
}

/** The message is for people. Only `field` holds the code name, so that a form can place it. */
export function invalid(field, message, code = 'INVALID_INPUT') {
  return new Refusal(400, code, message, field);
}

// This stands in for zod's own wording where a schema gives no message, since that names types.
const PLAIN_WORDING = { error: () => 'Something that was sent is missing or not allowed.' };

/** Returns what a zod schema makes of `value`, or refuses it for its first bad field. */
export function parse(schema, value) {
  const result = schema.safeParse(value ?? {}, PLAIN_WORDING);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw invalid(path.join('.') || 'body', message);
}
