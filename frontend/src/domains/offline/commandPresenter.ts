import type { Formatters } from "@bielora/core/common/formatters";
import type { Language } from "@bielora/core/common/language";
import type { CommandInput, CommandType } from "@bielora/core/offline/commands";
import type { TFunction } from "i18next";

/** How a waiting or rejected command reads on the sync screen, which names its part or vehicle. */
export interface CommandDescription {
  /** The action, such as "New part". */
  title: string;
  /** What the user entered. Rows with an empty value are omitted. */
  values: { label: string; value: string | null | undefined }[];
  /** The route that "Reopen" leads to. A form there reads the input with `useReopenedCommand`. */
  href: string;
}

export interface PresenterContext {
  t: TFunction;
  formatters: Formatters;
  language: Language;
}

/** One presenter for each command of a table such as `STOCK_COMMANDS`. */
export type CommandPresenters<Commands> = {
  [Type in keyof Commands & CommandType]: (
    input: CommandInput<Type>,
    context: PresenterContext,
  ) => CommandDescription;
};
