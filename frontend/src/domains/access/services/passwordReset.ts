import type { Language } from "@bielora/core/common/language";
import { sendPasswordResetEmail } from "firebase/auth";

import { getServices } from "../../../services/services";

/** Has Firebase Authentication mail a reset link. Succeeds for an unknown address too. */
export async function requestPasswordReset(email: string, language: Language): Promise<void> {
  const { auth } = getServices();
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if ((error as { code?: string }).code !== "auth/user-not-found") throw error;
  }
}
