import type { FieldValues, UseFormReturn } from "react-hook-form";

import { waitForFieldTasks } from "./fieldTasks";
import { type AsyncAction, useAsyncAction } from "./useAsyncAction";

/** Validates `form` and passes its values to `onSubmit`, with busy and error state. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
): AsyncAction<[]> {
  return useAsyncAction(async () => {
    await waitForFieldTasks(form.control);
    await form.handleSubmit(onSubmit)();
  });
}
