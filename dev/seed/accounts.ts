import { dispatchOperation } from "@bielora/backend/api/dispatchOperation";
import type { CompanyContext, TokenClaims } from "@bielora/backend/auth/context";
import { getCompanyReference, readRequired } from "@bielora/backend/db/references";
import type { Dependencies } from "@bielora/backend/dependencies";
import { syncClaims, writeActiveMember } from "@bielora/backend/domains/access/membership";
import type { Role } from "@bielora/core/access/permissions";
import type { Company, CompanySettings, CompanySetup } from "@bielora/core/company/company";
import type { OperationCaller } from "@bielora/core/contracts";

export const DEMO_PASSWORD = "bielora-demo";

export interface Account {
  userId: string;
  email: string;
  password: string;
  token: TokenClaims;
  /** Calls the backend in this process, through the same authorization and validation as a callable. */
  call: OperationCaller;
}

/** A company with one account per role. As a `CompanyContext` it acts as the admin. */
export interface SeededCompany extends CompanyContext, Record<Role, Account> {
  company: Company;
}

export function createOperationCaller(
  dependencies: Dependencies,
  token: TokenClaims | null,
  ipAddress = "127.0.0.1",
): OperationCaller {
  return ((callableName, operation, input) =>
    dispatchOperation({ ...dependencies, token, ipAddress }, callableName, {
      operation,
      input,
    })) as OperationCaller;
}

function buildAccount(dependencies: Dependencies, email: string, token: TokenClaims): Account {
  return {
    userId: token.userId,
    email,
    password: DEMO_PASSWORD,
    token,
    call: createOperationCaller(dependencies, token),
  };
}

/** Creates a password account that belongs to no company. */
export async function createAccount(
  dependencies: Dependencies,
  profile: { email: string; displayName?: string; emailVerified?: boolean },
): Promise<Account> {
  const user = await dependencies.auth.createUser({
    emailVerified: true,
    ...profile,
    password: DEMO_PASSWORD,
  });
  const authTime = Math.floor(Date.now() / 1000);
  return buildAccount(dependencies, profile.email, {
    userId: user.uid,
    authTime,
    signInProvider: "password",
  });
}

const DISPLAY_NAMES: Record<Role, string> = {
  admin: "Demo admin",
  operator: "Demo operator",
  sales: "Demo sales",
};

/** Creates a company whose accounts are `admin@`, `operator@` and `sales@` `emailDomain`. */
export async function seedCompany(
  dependencies: Dependencies,
  emailDomain: string,
  details: CompanySetup & Partial<CompanySettings>,
): Promise<SeededCompany> {
  const { firestore, auth } = dependencies;
  const createRoleAccount = (role: Role): Promise<Account> =>
    createAccount(dependencies, {
      email: `${role}@${emailDomain}`,
      displayName: DISPLAY_NAMES[role],
    });

  const founder = await createRoleAccount("admin");
  const { companyId } = await founder.call("company", "createCompany", details);
  const scope = { firestore, companyId };
  await getCompanyReference(scope).update(details);

  const addClaims = (account: Account, role: Role): Account =>
    buildAccount(dependencies, account.email, { ...account.token, companyId, role });

  async function addMember(role: Role): Promise<Account> {
    const account = await createRoleAccount(role);
    const user = await auth.getUser(account.userId);
    await firestore.runTransaction(async (transaction) =>
      writeActiveMember(scope, transaction, user, role),
    );
    await syncClaims(dependencies, user.uid);
    return addClaims(account, role);
  }

  return {
    ...dependencies,
    companyId,
    actorId: founder.userId,
    company: await readRequired(getCompanyReference(scope)),
    admin: addClaims(founder, "admin"),
    operator: await addMember("operator"),
    sales: await addMember("sales"),
  };
}
