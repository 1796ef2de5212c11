import { delay, Mutex } from "es-toolkit";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { Modal, type ModalProps, Platform } from "react-native";

import { useBrowserBackHandler } from "../../hooks/useBrowserBackHandler";

/** An unmounted Modal gets no `onDismiss`, so its dismissal is given this long to complete. */
const DISMISSAL_DURATION_MS = 100;

/** Held by the modal that the nearest iOS view controller presents. */
const PresentationLockContext = createContext(new Mutex());

/** iOS ignores a modal that is presented while a sibling modal is still open or closing. */
function useCanPresent(): boolean {
  const lock = useContext(PresentationLockContext);
  const [canPresent, setCanPresent] = useState(Platform.OS !== "ios");
  useEffect(() => {
    if (Platform.OS !== "ios") return;
    const acquisition = lock.acquire().then(() => setCanPresent(true));
    return () => {
      void acquisition.then(() => delay(DISMISSAL_DURATION_MS)).then(() => lock.release());
    };
  }, [lock]);
  return canPresent;
}

interface AppModalProps extends ModalProps {
  /** Called for Escape, and for the back button of Android and of the browser. */
  onRequestClose(): void;
}

/** The platform's Modal, drawn edge to edge. Mount it to open it. One may replace or contain another. */
export function AppModal({ children, ...modalProps }: AppModalProps): ReactNode {
  const canPresent = useCanPresent();
  const [childLock] = useState(() => new Mutex());
  useBrowserBackHandler(true, () => modalProps.onRequestClose());
  return (
    <Modal
      {...modalProps}
      visible={canPresent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      <PresentationLockContext value={childLock}>{children}</PresentationLockContext>
    </Modal>
  );
}
