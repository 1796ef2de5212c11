import { z } from "zod";

import { profileSchema } from "./member";
import { emailSchema, withErrorCode } from "../common/validation";

export const emailFormSchema = z.object({ email: emailSchema });

export const signInSchema = emailFormSchema.extend({ password: z.string().min(1).max(200) });

export const signUpSchema = emailFormSchema.extend({
  displayName: profileSchema.shape.displayName,
  password: z.string().min(8).max(200),
});

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ""))
    .regex(/^\d{6}$/, withErrorCode("invalid-code")),
});

/** Normalizes a typed international number to E.164. */
export const phoneFormSchema = z.object({
  phone: z
    .string()
    .overwrite((text) => text.replace(/\(0\)|[\s()./-]/g, "").replace(/^00/, "+"))
    .regex(/^\+[1-9]\d{7,14}$/, withErrorCode("invalid-phone")),
});
