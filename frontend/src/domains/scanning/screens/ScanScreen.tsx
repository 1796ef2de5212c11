import { hasPermission } from "@bielora/core/access/permissions";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { useSession } from "../../../hooks/useSession";
import { CountTask } from "../components/CountTask";
import { OpenTask } from "../components/OpenTask";
import { OrderTask } from "../components/OrderTask";
import { ShelveTask } from "../components/ShelveTask";

const TASKS = {
  open: { Task: OpenTask, permission: "stock.read" },
  shelve: { Task: ShelveTask, permission: "stock.write" },
  count: { Task: CountTask, permission: "stock.write" },
  order: { Task: OrderTask, permission: "orders.manage" },
} as const;

type TaskName = keyof typeof TASKS;

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession().member;
  const [taskName, setTaskName] = useState<TaskName>("open");
  const options = (Object.keys(TASKS) as TaskName[])
    .filter((name) => hasPermission(role, TASKS[name].permission))
    .map((value) => ({ value, label: t(`scanning.${value}.name`) }));
  const { Task } = TASKS[taskName];
  return (
    <Task
      taskSwitch={
        <SegmentedControl
          label={t("scanning.task")}
          options={options}
          value={taskName}
          onChange={setTaskName}
        />
      }
    />
  );
}
