import type { z } from "zod";

import { STOCK_COMMANDS } from "../stock/commands";
import { VEHICLE_COMMANDS } from "../vehicles/commands";

/** Devices store these keys and inputs, so a release must still accept those of earlier ones. */
export const COMMANDS = { ...STOCK_COMMANDS, ...VEHICLE_COMMANDS };

export type CommandType = keyof typeof COMMANDS;

export type CommandInput<Type extends CommandType> = z.output<(typeof COMMANDS)[Type]["input"]>;

export type CommandRequest = {
  [Type in CommandType]: { type: Type; input: CommandInput<Type> };
}[CommandType];
