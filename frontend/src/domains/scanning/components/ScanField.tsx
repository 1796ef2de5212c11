import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { CameraScanner } from "./CameraScanner";
import { IconButton } from "../../../components/ui/IconButton";
import { SearchField } from "../../../components/ui/SearchField";
import { useIsKeyboardVisible } from "../hooks/useIsKeyboardVisible";

interface ScanFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  /** Receives a code from the camera, or the text on Enter, which a keyboard scanner sends. */
  onScan(code: string): void;
  autoFocus?: boolean;
  startsWithCamera?: boolean;
  /** Keeps the camera open after a scan. */
  isContinuous?: boolean;
}

/** One field for typing, a keyboard scanner and the camera, whose preview opens below it. */
export function ScanField({
  onScan,
  startsWithCamera = false,
  isContinuous = false,
  ...fieldProps
}: ScanFieldProps): ReactNode {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const isKeyboardVisible = useIsKeyboardVisible();
  // Only one preview can be active, and with the keyboard it would leave no room for other fields.
  const isPreviewShown = isCameraOpen && isScreenFocused && !isKeyboardVisible;

  function toggleCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(!isCameraOpen);
  }

  function handleCameraScan(code: string): void {
    setIsCameraOpen(isContinuous);
    onScan(code);
  }

  return (
    <>
      <SearchField
        {...fieldProps}
        onSubmit={(text) => {
          if (text.trim()) onScan(text);
        }}
        trailing={
          <IconButton
            icon={isCameraOpen ? "camera-off-outline" : "qrcode-scan"}
            label={t(isCameraOpen ? "scanning.camera.close" : "scanning.camera.open")}
            onPress={toggleCamera}
          />
        }
      />
      {isPreviewShown && <CameraScanner onScan={handleCameraScan} />}
    </>
  );
}
