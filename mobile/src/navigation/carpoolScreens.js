export const carpoolScreens = [];
