import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";
import { STOCK_COMMAND_PRESENTERS } from "../../stock/commandPresenters";
import { VEHICLE_COMMAND_PRESENTERS } from "../../vehicles/commandPresenters";
import type { CommandDescription } from "../commandPresenter";

const PRESENTERS = { ...STOCK_COMMAND_PRESENTERS, ...VEHICLE_COMMAND_PRESENTERS };

export function useCommandDescription(command: QueuedCommand): CommandDescription {
  const context = { t: useTranslation().t, formatters: useFormatters(), language: useLanguage() };
  // `type` and `input` were checked together on submission, which the compiler cannot see here.
  return PRESENTERS[command.type](command.input as never, context);
}
