export const STOCK_COMMANDS = {};
