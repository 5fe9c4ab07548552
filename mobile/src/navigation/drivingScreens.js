export const drivingScreens = [];
