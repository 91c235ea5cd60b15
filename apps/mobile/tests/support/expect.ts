import { type Element, contains, equals, nameOf, type Pattern, stateOf, textOf } from "./elements";
import { eventually, Locator } from "./locator";

function expectOnScreen(locator: Locator) {
  const until = <T>(wanted: string, read: () => T, test: (value: T) => boolean) =>
    eventually(() => {
      const value = read();
      if (test(value)) return;
      throw new Error(
        `${locator.description} should ${wanted}, but gives ${JSON.stringify(value)}, on:\n${locator.screenText()}`,
      );
    });
  const only =
    <T>(read: (element: Element) => T) =>
    () =>
      read(locator.one());
  const texts = () => locator.all().map(textOf);
  const inState = (state: string, wanted: boolean) => () =>
    until(
      `have ${state} ${wanted}`,
      only((element) => stateOf(element, state)),
      (value) => value === wanted,
    );
  const toHaveCount = (count: number) =>
    until(`match ${count}`, texts, ({ length }) => length === count);

  return {
    toHaveCount,
    toBeVisible: () => toHaveCount(1),
    toBeHidden: () => toHaveCount(0),
    toBeEnabled: inState("disabled", false),
    toBeDisabled: inState("disabled", true),
    toBeSelected: inState("selected", true),
    toBeChecked: inState("checked", true),
    toBeUnchecked: inState("checked", false),
    toContainText: (part: Pattern) =>
      until(`contain ${part}`, only(textOf), (text) => contains(text, part)),
    /** A list gives the text of each match. */
    toHaveText(wanted: Pattern | Pattern[]) {
      const list = [wanted].flat();
      return until(
        `read ${list.join(" | ")}`,
        texts,
        (found) => found.length === list.length && found.every((it, i) => equals(it, list[i])),
      );
    },
    toHaveAccessibleName: (wanted: Pattern) =>
      until(`be named ${wanted}`, only(nameOf), (name) => equals(name, wanted)),
    toHaveValue: (wanted: string) =>
      until(
        `hold ${wanted}`,
        only(({ props }) => props.value),
        (value) => value === wanted,
      ),
  };
}

/** Jest's `expect`. Given a locator, its matchers wait, and must be awaited. */
export const expect = Object.assign(
  (value: unknown) => (value instanceof Locator ? expectOnScreen(value) : globalThis.expect(value)),
  globalThis.expect,
);
