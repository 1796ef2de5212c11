import { expect, test } from "vitest";

import { createMoneyCell, formatCsv, formatCsvRows, unescapeFormula } from "./csv";

test.each([
  ["DE", "Tür;-19,90;4,5\r\n"],
  ["CH", "Tür;-19.90;4.5\r\n"],
  ["IE", "Tür,-19.90,4.5\r\n"],
])("uses the separators of spreadsheets in %s", (country, expected) => {
  expect(formatCsvRows([["Tür", createMoneyCell(-1990), 4.5]], country)).toBe(expected);
});

test("starts a file with a byte order mark", () => {
  expect(formatCsv([["sku", "title"]], "DE")).toBe("\uFEFFsku;title\r\n");
});

test("quotes text that holds a separator, a quote or a line break", () => {
  expect(formatCsvRows([["a;b", "a,b", '16"', "a\nb", null]], "DE")).toBe(
    '"a;b";"a,b";"16""";"a\nb";\r\n',
  );
});

test.each(["=1+1", "+49 30", "-2", "@SUM(A1)", "'=1"])("writes %s as text", (text) => {
  expect(formatCsvRows([[text]], "DE")).toBe(`'${text}\r\n`);
});

test.each([
  ["'=1+1", "=1+1"],
  ["''=1", "'=1"],
  ["'98 model", "'98 model"],
])("unescapes %s as %s", (text, expected) => {
  expect(unescapeFormula(text)).toBe(expected);
});
