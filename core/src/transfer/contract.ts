export const transferContract = {};
