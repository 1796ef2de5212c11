import type { IdentifiedCustomer } from "@bielora/core/customers/customer";
import type { OrderFields } from "@bielora/core/orders/order";
import { addLine, buildLine, getTreatmentForCustomer } from "@bielora/core/orders/orderLines";
import { createOrderSchema } from "@bielora/core/orders/orderSchema";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { useState } from "react";
import { useFieldArray, type UseFormReturn, useWatch } from "react-hook-form";

import { useLineSeller } from "./useLineSeller";
import { useZodForm } from "../../../hooks/useZodForm";
import { getLocalRecord } from "../../../store/offline";

export interface OrderEditorValues {
  fields: OrderFields;
  /** The customer that `fields.customerId` names. */
  customer: IdentifiedCustomer | null;
}

export interface OrderEditor {
  form: UseFormReturn<OrderFields>;
  customer: IdentifiedCustomer | null;
  /** One stable React key per line. */
  lineKeys: string[];
  changeCustomer(customer: IdentifiedCustomer | null): void;
  /** A null `part` adds a free-text line. */
  addPart(part: Part | null): void;
  removeLine(index: number): void;
  resetValues(values: OrderEditorValues): void;
}

/** The form state that the order form and the counter sale share. */
export function useOrderEditor(initialValues: OrderEditorValues): OrderEditor {
  const seller = useLineSeller();
  const form = useZodForm(createOrderSchema(seller.country), initialValues.fields);
  const lineArray = useFieldArray({ control: form.control, name: "lines" });
  const [customer, setCustomer] = useState(initialValues.customer);
  const terms = {
    seller,
    customer,
    pricesIncludeVat: useWatch({ control: form.control, name: "pricesIncludeVat" }),
  };
  return {
    form,
    customer,
    lineKeys: lineArray.fields.map((line) => line.id),
    changeCustomer(newCustomer) {
      if (newCustomer?.id === customer?.id) return;
      setCustomer(newCustomer);
      form.setValue("customerId", newCustomer?.id ?? null, { shouldDirty: true });
      const lines = form.getValues("lines").map((line) => {
        const part = line.partId ? getLocalRecord(PARTS, line.partId) : null;
        return { ...line, treatment: getTreatmentForCustomer(terms, line, part, newCustomer) };
      });
      lineArray.replace(lines);
    },
    addPart(part) {
      lineArray.replace(addLine(form.getValues("lines"), buildLine(terms, part)));
    },
    removeLine: lineArray.remove,
    resetValues(values) {
      form.reset(values.fields);
      setCustomer(values.customer);
    },
  };
}
