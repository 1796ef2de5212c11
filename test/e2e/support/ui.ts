import { expect, type Locator, type Page } from "@playwright/test";

// Earlier stack and tab screens stay in the DOM under aria-hidden. Role queries skip them already.

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getRadio(scope: Scope, name: string): Locator {
  return scope.getByRole("radio", { name, exact: true });
}

/** Finds text on the current screen. A string must match an element's whole text. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  const page = "page" in scope ? scope.page() : scope;
  return scope
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function fillFields(
  scope: Scope,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(value);
}

export function getDialog(page: Page): Locator {
  return page.locator('[aria-modal="true"]').last();
}

/** Chooses `option` in the `SelectField` labelled `label`. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole("button", { name: `${label}:` }).click();
  const dialog = getDialog(page);
  await expect(dialog.getByRole("heading", { name: label })).toBeVisible();
  if (await dialog.getByRole("searchbox").isVisible())
    await dialog.getByRole("searchbox").fill(option);
  await getRadio(dialog, option).click();
}

/** Signs in by password, then loads `path` if given. */
export async function signIn(
  page: Page,
  account: { email: string; password: string },
  path?: string,
): Promise<void> {
  await page.goto("/sign-in");
  await fillFields(page, { "E-mail": account.email, Password: account.password });
  await getButton(page, "Sign in").click();
  await expect(page).not.toHaveURL(/sign-in/);
  if (path) await page.goto(path);
}
