import { type Dispatch, type SetStateAction, useEffect, useState } from "react";

import { useSession } from "./useSession";
import { readDeviceValue, updateDeviceValue } from "../services/storage/deviceStorage";

/** JSON state that this device restores for the same user and company. Storing it is best effort. */
export function useRememberedValue<T>(
  key: string,
  defaultValue: T,
): [T, Dispatch<SetStateAction<T>>] {
  const { userId, company } = useSession();
  const storageKey = `remembered/v1/${userId}/${company.id}/${key}`;
  const [value, setValue] = useState(defaultValue);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    readDeviceValue<T>(storageKey).then(
      (storedValue) => {
        if (storedValue !== undefined) setValue(storedValue);
        setIsRestored(true);
      },
      (error) => console.warn(`Could not read ${storageKey}:`, error),
    );
  }, [storageKey]);

  useEffect(() => {
    if (!isRestored) return;
    updateDeviceValue(storageKey, () => value).catch((error) =>
      console.warn(`Could not write ${storageKey}:`, error),
    );
  }, [storageKey, isRestored, value]);

  return [value, setValue];
}
