/** Called in the background after the driver of a leg that is seen now has sent a newer position. */
export async function followLeg() {}
