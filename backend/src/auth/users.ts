import type { Auth, UserIdentifier, UserRecord } from "firebase-admin/auth";

export async function findUser(auth: Auth, identifier: UserIdentifier): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}
