export const legJobs = {};
