export const placeScreens = [];
