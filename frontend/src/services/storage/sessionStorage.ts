import type { Member } from "@bielora/core/access/member";
import type { Company } from "@bielora/core/company/company";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { parse, stringify } from "devalue";

// Stored outside the evictable cache, because an offline start depends on it.
const STORAGE_KEY = "session/v1";

interface StoredSession {
  member: Member;
  company: Company;
}

export async function loadStoredSession(): Promise<StoredSession | null> {
  try {
    const serialized = await AsyncStorage.getItem(STORAGE_KEY);
    return serialized === null ? null : parse(serialized);
  } catch (error) {
    console.warn("Could not load the stored session:", error);
    return null;
  }
}

export async function storeSession(session: StoredSession | null): Promise<void> {
  try {
    if (session) await AsyncStorage.setItem(STORAGE_KEY, stringify(session));
    else await AsyncStorage.removeItem(STORAGE_KEY);
  } catch (error) {
    console.warn("Could not store the session:", error);
  }
}
