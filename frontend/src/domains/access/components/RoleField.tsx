import { type Role, ROLES } from "@bielora/core/access/permissions";
import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../components/forms/ChoiceField";
import type { FieldProps } from "../../../components/forms/fieldProps";

export function RoleField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, "control" | "name">,
): ReactNode {
  const { t } = useTranslation();
  const selectedRole: Role = useWatch(props);
  const options = ROLES.map((role) => ({ value: role, label: t(`access.roles.${role}`) }));
  return (
    <ChoiceField
      {...props}
      label={t("access.team.role")}
      hint={t(`access.roleHints.${selectedRole}`)}
      options={options}
    />
  );
}
