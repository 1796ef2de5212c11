import { LANGUAGES } from "@bielora/core/common/language";
import { findHeader } from "@bielora/core/transfer/import/columnMap";
import { listRecordFields } from "@bielora/core/transfer/import/importFields";
import { IMPORT_ENTITIES } from "@bielora/core/transfer/import/importRow";
import { findTerm } from "@bielora/core/transfer/import/vocabularies";
import { mapValues, omit } from "es-toolkit";

import { CATALOGS } from "../../i18n/catalogs";

describe.each(LANGUAGES)("%s", (language) => {
  const { transfer, vehicles } = CATALOGS[language];

  test.each(IMPORT_ENTITIES)("the reader recognizes each header of the %s template", (entity) => {
    const names = listRecordFields(entity)
      .map(({ name }) => name)
      .filter((name) => name !== "id");
    const { suggestedMap } = findHeader(entity, [names.map((name) => transfer.fields[name])]);
    expect(suggestedMap).toEqual(Object.fromEntries(names.map((name, index) => [name, index])));
  });

  test.each([
    ["fuel", vehicles.fuels],
    ["vehicleState", vehicles.states],
    ["papers", omit(vehicles.papers, ["missing"])],
  ])("the reader recognizes the app's own %s names", (vocabulary, namesByValue) => {
    expect(mapValues(namesByValue, (name) => findTerm(vocabulary, name))).toEqual(
      mapValues(namesByValue, (_name, value) => value),
    );
  });
});
