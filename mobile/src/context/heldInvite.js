let held = null;

/**
 * Keeps an invite, `{ code, server }`, through a change of session, which resets the screens: its
 * holder may sign up, create a family, or turn out to have been signed out. Null lets it go.
 */
export function holdInvite(invite) {
  held = invite;
}

export function heldInvite() {
  return held;
}
