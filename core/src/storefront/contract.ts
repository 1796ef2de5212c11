export const storefrontContract = {};
