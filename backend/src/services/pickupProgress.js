/** Called in the background after the pickup's driver or rider has sent a newer position. */
export async function followPickup() {}

/** Called inside the transaction that is about to erase these member rows. */
export async function endPickupsOf() {}
