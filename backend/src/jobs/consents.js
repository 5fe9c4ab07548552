export const consentJobs = {};
