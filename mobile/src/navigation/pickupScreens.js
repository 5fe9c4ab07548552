export const pickupScreens = [];
