/** What can be searched for. Region files hold these numbers, so they never change. */
export const KIND = { town: 0, street: 1, spot: 2, house: 3 };
