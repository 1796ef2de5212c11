import { type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { CameraPermissionNotice } from "../../../components/feedback/CameraPermissionNotice";
import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { DARK_PALETTE, RADIUS, SPACING } from "../../../theme/tokens";
import { useCameraAccess } from "../hooks/useCameraAccess";
import { createRepeatFilter } from "../services/repeatFilter";

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["qr", "datamatrix", "code128", "code39", "ean13"],
};
const PREVIEW_HEIGHT = 200;
const BRACKETS_SIZE = 140;
const BRACKETS_PATH = "M2 30V2H30M110 2H138V30M138 110V138H110M30 138H2V110";

/** A live preview that reports each code once per sighting. */
export function CameraScanner({ onScan }: { onScan(code: string): void }): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewSighting] = useState(createRepeatFilter);

  // In a browser, CameraView keeps calling the handler of its first render.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  if (access.status === "denied")
    return <CameraPermissionNotice alternative={t("scanning.camera.alternative")} />;
  if (access.status === "failed") {
    return (
      <Notice
        tone="warning"
        message={`${t("scanning.camera.failed")} ${t("scanning.camera.alternative")}`}
        action={<Button variant="text" label={t("common.retry")} onPress={access.retry} />}
      />
    );
  }
  return (
    <View style={styles.preview}>
      {access.status === "ready" && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => {
            if (isNewSighting(data)) onScanRef.current(data);
          }}
          onMountError={access.reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden>
        <Svg width={BRACKETS_SIZE} height={BRACKETS_SIZE}>
          <Path
            d={BRACKETS_PATH}
            fill="none"
            stroke={DARK_PALETTE.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.torch}>
        <IconButton
          variant={isTorchOn ? "primary" : "tonal"}
          icon={isTorchOn ? "flashlight" : "flashlight-off"}
          label={t("scanning.camera.torch")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: DARK_PALETTE.card,
  },
  torch: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm },
});
