export const pickupJobs = {};
