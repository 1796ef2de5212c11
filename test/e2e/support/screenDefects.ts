import { readdirSync } from "node:fs";
import path from "node:path";

import { ERROR_CODES } from "@bielora/core/common/errors";
import type { Page } from "@playwright/test";
import axe from "axe-core";

import { PROJECT_ROOT } from "../../../scripts/paths";

const TRANSLATION_AREAS = readdirSync(path.join(PROJECT_ROOT, "frontend/src/i18n/locales/en"))
  .filter((fileName) => fileName.endsWith(".json"))
  .map((fileName) => path.basename(fileName, ".json"));

const UNTRANSLATED_PATTERN = new RegExp(
  [
    String.raw`\b(${TRANSLATION_AREAS.join("|")})\.[a-z][\w.]+`,
    `^(${ERROR_CODES.join("|")})$`,
    String.raw`\{\{.*?\}\}|\bundefined\b|\bNaN\b|\[object `,
  ].join("|"),
  "gm",
);

/** Returns the controls and texts that pass the viewport's sides, and the cut-off labels. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const CONTROLS = 'button, a, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]';

    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      const isScroller = overflowX === "auto" && overflowY === "hidden";
      return isScroller || isInHorizontalScroller(element.parentElement);
    }

    function isOutsideViewport(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX;
      return isOutside && !isInHorizontalScroller(element);
    }

    /** A list row may shorten the user's data, so only a control's sole text counts as a label. */
    function isTruncatedLabel(element: Element): boolean {
      const control = element.closest(CONTROLS);
      if (!control || element.scrollWidth <= element.clientWidth) return false;
      return texts.filter((text) => control.contains(text)).length === 1;
    }

    function describeElement(element: Element): string {
      return element.ariaLabel ?? element.textContent;
    }

    const elements = [...document.querySelectorAll("body *")].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
    const controls = elements.filter((element) => element.matches(CONTROLS));
    const texts = elements.filter((element) => element.firstChild?.nodeType === Node.TEXT_NODE);
    return [
      ...[...controls, ...texts]
        .filter(isOutsideViewport)
        .map((element) => `overflow: ${describeElement(element)}`),
      ...texts.filter(isTruncatedLabel).map((element) => `truncated: ${describeElement(element)}`),
    ];
  });
}

/** Returns the translation keys, error codes and placeholders in the page's texts and labels. */
export async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const pageText = await page.evaluate(() => {
    const labels = [...document.querySelectorAll("[aria-label], [placeholder]")].flatMap(
      (element) => [element.ariaLabel, element.getAttribute("placeholder")],
    );
    return [document.title, document.body.innerText, ...labels].join("\n");
  });
  return pageText.match(UNTRANSLATED_PATTERN) ?? [];
}

/** Returns axe's serious and critical violations. `ruleIds` limits the run to those rules. */
export async function findAccessibilityViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOnly) => {
    const pageAxe = (window as unknown as { axe: typeof axe }).axe;
    return (await pageAxe.run({ runOnly, resultTypes: ["violations"] })).violations;
  }, ruleIds);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
