export const vehiclesContract = {};
