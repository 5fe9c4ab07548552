let heldCode = null;

/** Keeps an invite while its holder signs up or creates a family, which resets the screens. */
export function holdInvite(code) {
  heldCode = code;
}

export function heldInvite() {
  return heldCode;
}
