import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { OrderForm } from "../components/OrderForm";
import { useNewOrderValues } from "../hooks/useNewOrderValues";

export function NewOrderScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("orders.add")} source={useNewOrderValues()}>
      {(values) => <OrderForm order={null} values={values} />}
    </RecordScreen>
  );
}
