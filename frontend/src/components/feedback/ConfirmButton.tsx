import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import { Button } from "../ui/Button";

interface ConfirmButtonProps {
  label: string;
  title: string;
  message: string;
  onConfirm(): unknown;
}

/** A destructive text button that asks before it acts. */
export function ConfirmButton({ label, ...dialogProps }: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" isDestructive label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          isDestructive
          confirmLabel={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
