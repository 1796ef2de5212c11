export const wasteContract = {};
