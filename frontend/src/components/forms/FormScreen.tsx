import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardChangesGuard } from "./DiscardChangesGuard";
import { useFormSubmission } from "../../hooks/useFormSubmission";
import { ErrorNotice, Notice } from "../feedback/Notice";
import { ButtonRow } from "../layout/ButtonRow";
import { Screen, type ScreenProps } from "../layout/Screen";
import { navigateBack } from "../navigation/navigateBack";
import { Button } from "../ui/Button";

interface FormScreenProps<Values extends FieldValues, Result> extends Omit<ScreenProps, "footer"> {
  form: UseFormReturn<Values>;
  /** Saves the valid values. A rejection is shown above the button, and the input is kept. */
  onSubmit(values: Values): Promise<Result>;
  /** Leaves the screen after a save; the default goes back. Navigate here, not in `onSubmit`. */
  onSaved?(result: Result): void;
  /** Offered after a `version-conflict` error; resets the form to the stored record. */
  onReload?(): void;
  submitLabel?: string;
}

export function FormScreen<Values extends FieldValues, Result>({
  form,
  onSubmit,
  onSaved = navigateBack,
  onReload,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const submission = useFormSubmission(form, async (values) =>
    setSaved({ result: await onSubmit(values) }),
  );

  // Navigation waits for the render in which the discard guard is released.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) notifySaved(saved.result);
  }, [saved]);

  function reloadRecord(): void {
    onReload?.();
    submission.clearError();
  }

  const canReload = onReload !== undefined && submission.error?.code === "version-conflict";
  return (
    <Screen
      width="form"
      {...screenProps}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Notice tone="warning" message={t("common.checkFields")} />
          )}
          <ErrorNotice error={submission.error} />
          <ButtonRow>
            {canReload && (
              <Button
                variant="secondary"
                icon="refresh"
                label={t("common.reload")}
                onPress={reloadRecord}
              />
            )}
            <Button
              label={submitLabel ?? t("common.save")}
              isLoading={submission.isRunning || saved !== null}
              onPress={submission.run}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !saved} />
    </Screen>
  );
}
