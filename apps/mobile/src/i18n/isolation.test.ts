import { getI18n } from "react-i18next";
import { startI18n } from ".";

startI18n();
const clear = (what) => getI18n().t("common.clear", { what });

test("a value that could reorder its sentence is set apart from it", () => {
  for (const name of ["ليلى", "Bo\u202E"])
    expect(clear(name)).toBe(`Clear \u200E\u2068${name}\u2069`);
});

test("any other value is left as it is", () => {
  expect(clear("<b>Bo</b> & 👩‍👩‍👧 {{what}}")).toBe("Clear <b>Bo</b> & 👩‍👩‍👧 {{what}}");
});
