export const offlineContract = {};
