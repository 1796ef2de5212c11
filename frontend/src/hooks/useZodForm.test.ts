import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";

import { useZodForm } from "./useZodForm";
import { translateFieldError } from "../i18n/fieldErrors";
import { setLanguage } from "../i18n/i18n";

async function validateName(nameSchema: z.ZodString, name: string) {
  const { result } = renderHook(() => useZodForm(z.object({ name: nameSchema }), { name }));
  await act(() => result.current.trigger());
  return result.current.getFieldState("name").error!;
}

test("a field error follows a later change of language", async () => {
  setLanguage("de");
  const error = await validateName(z.string().max(3), "Alternator");

  setLanguage("en");

  expect(translateFieldError(error)).toBe("Use at most 3 characters.");
});

test("a schema's own error code is translated", async () => {
  setLanguage("en");

  const error = await validateName(z.string().includes("@", "invalid-email"), "office");

  expect(translateFieldError(error)).toBe("Enter a valid e-mail address.");
});
