export const channelsContract = {};
