export const childScreens = [];
