import type { Invitation } from "@bielora/core/access/invitation";

import { i18n } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

export async function sendInvitation({ email, role, language }: Invitation): Promise<void> {
  await callOperation("access", "inviteMember", { email, role, language });
  showToast(i18n.t("access.team.invitationSent", { email }));
}
