import {
  type CheckedRows,
  type CheckOptions,
  checkRows,
} from "@bielora/core/transfer/import/checkRows";
import type { ColumnMap } from "@bielora/core/transfer/import/columnMap";
import type { ImportResult } from "@bielora/core/transfer/import/importBatch";
import { type ReactNode, useState } from "react";

import { useSession } from "../../../hooks/useSession";
import { ColumnsStep } from "../components/ColumnsStep";
import { FileStep } from "../components/FileStep";
import { ResultStep } from "../components/ResultStep";
import { ReviewStep } from "../components/ReviewStep";
import type { ImportSource } from "../services/importSource";

type ImportState =
  | { step: "file" }
  | { step: "columns"; source: ImportSource; columnMap: ColumnMap }
  | { step: "review"; source: ImportSource; options: CheckOptions; checked: CheckedRows }
  | { step: "result"; source: ImportSource; result: ImportResult };

export function ImportScreen(): ReactNode {
  const { country, currency } = useSession().company;
  const [state, setState] = useState<ImportState>({ step: "file" });

  function showFileStep(): void {
    setState({ step: "file" });
  }

  function showColumns(source: ImportSource, columnMap = source.header.suggestedMap): void {
    setState({ step: "columns", source, columnMap });
  }

  async function showReview(source: ImportSource, options: CheckOptions): Promise<void> {
    setState({ step: "review", source, options, checked: await checkRows(source, options) });
  }

  if (state.step === "file") return <FileStep onRead={showColumns} />;
  const { source } = state;
  if (state.step === "columns") {
    return (
      <ColumnsStep
        source={source}
        columnMap={state.columnMap}
        onChange={showColumns}
        onBack={showFileStep}
        onConfirm={(columnMap) =>
          showReview(source, {
            columnMap,
            country,
            currency,
            decimalSeparator: null,
            dateOrder: null,
          })
        }
      />
    );
  }
  if (state.step === "review") {
    return (
      <ReviewStep
        source={source}
        options={state.options}
        checked={state.checked}
        onOptionsChange={(options) => showReview(source, options)}
        onBack={() => showColumns(source, state.options.columnMap)}
        onImported={(result) => setState({ step: "result", source, result })}
      />
    );
  }
  return <ResultStep source={source} result={state.result} onRestart={showFileStep} />;
}
