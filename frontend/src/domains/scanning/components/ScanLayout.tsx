import { DomainError } from "@bielora/core/common/errors";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScanField } from "./ScanField";
import { Notice } from "../../../components/feedback/Notice";
import { Screen } from "../../../components/layout/Screen";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { usePartFacets } from "../../../hooks/usePartSearch";
import { translateError } from "../../../i18n/i18n";
import { toDomainError } from "../../../services/errors";
import { useScanQueue } from "../hooks/useScanQueue";
import { playScanFeedback, resolveScan, type ScanResult } from "../services/resolveScan";

const MAX_SHOWN_CODE_LENGTH = 50;

export interface ScanTaskProps {
  /** The control that switches between the tasks of the Scan screen. */
  taskSwitch: ReactNode;
}

interface ScanLayoutProps extends ScanTaskProps {
  /** Throws a `DomainError` to reject the scan. */
  onResult(result: ScanResult): unknown;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bin's label prints only its name, so that is what a user types instead of scanning. */
function findBinByName(locations: string[], name: string): ScanResult | null {
  const location = locations.find(
    (candidate) => candidate.toUpperCase() === name.trim().toUpperCase(),
  );
  return location ? { kind: "bin", location } : null;
}

export function ScanLayout({ taskSwitch, onResult, footer, children }: ScanLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { locations } = usePartFacets();
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState("");

  const enqueueScan = useScanQueue(async (code) => {
    try {
      const result = (await resolveScan(code)) ?? findBinByName(locations, code);
      if (!result)
        throw new DomainError("unknown-code", { code: code.slice(0, MAX_SHOWN_CODE_LENGTH) });
      await onResult(result);
      setErrorMessage("");
      playScanFeedback(true);
    } catch (error) {
      setErrorMessage(translateError(toDomainError(error)));
      playScanFeedback(false);
    }
  });

  function handleScan(code: string): void {
    // A camera scan can arrive while another code is being typed.
    setText((current) => (current === code ? "" : current));
    enqueueScan(code);
  }

  return (
    <Screen
      title={t("common.navigation.scan")}
      actions={[
        {
          icon: "printer-outline",
          label: t("labels.bins.title"),
          onPress: () => router.navigate("/labels"),
        },
      ]}
      width="form"
      isScrollable={false}
      footer={footer}
    >
      {taskSwitch}
      <ScanField
        isContinuous
        startsWithCamera={!isWide}
        autoFocus={isWide}
        label={t("scanning.field")}
        value={text}
        onChange={setText}
        onScan={handleScan}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {children}
    </Screen>
  );
}
