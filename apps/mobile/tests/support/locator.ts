import { fireEvent, waitFor } from "@testing-library/react-native/pure";
import {
  contains,
  type Element,
  equals,
  findShown,
  isHeard,
  labelOf,
  nameOf,
  type Pattern,
  roleOf,
  stateOf,
  takesTouches,
  textOf,
} from "./elements";

/** Repeats `check` until it stops throwing, and returns its result. */
export const eventually = <T>(check: () => T | Promise<T>) =>
  waitFor(check, { timeout: 15_000, interval: 25, onTimeout: (error) => error });

/** A tap on a card lands on its first button. */
const pressedIn = (element: Element) =>
  roleOf(element) ? element : (findShown(element, (it) => roleOf(it) === "button")[0] ?? element);

/** Finds elements anew each time that it is used, and waits for them, as Playwright's does. */
export class Locator {
  constructor(
    readonly description: string,
    readonly all: () => Element[],
    /** The text of the whole screen, for a failure's message. */
    readonly screenText: () => string,
  ) {}

  private derive(step: string, pick: (found: Element[]) => Element[]) {
    return new Locator(`${this.description}.${step}`, () => pick(this.all()), this.screenText);
  }

  private within(step: string, test: (element: Element) => boolean) {
    return this.derive(step, (scopes) => scopes.flatMap((scope) => findShown(scope, test)));
  }

  /** A string is a part of the name. */
  role = (role: string, name?: Pattern) =>
    this.within(
      `role(${role}, ${name ?? "any"})`,
      (it) => roleOf(it) === role && isHeard(it) && (!name || contains(nameOf(it), name)),
    );

  /** A string is the whole name. */
  button = (name: Pattern) =>
    this.within(
      `button(${name})`,
      (it) => roleOf(it) === "button" && isHeard(it) && equals(nameOf(it), name),
    );

  tab = (name: string) => this.role("tab", name);

  field = (label: string) =>
    this.within(`field(${label})`, (it) => `${it.type}` === "TextInput" && labelOf(it) === label);

  label = (label: Pattern) => this.within(`label(${label})`, (it) => contains(labelOf(it), label));

  testId = (id: string) => this.within(`testId(${id})`, (it) => it.props.testID === id);

  /** The innermost texts that hold it. */
  text(text: Pattern) {
    const holds = (it: Element) => `${it.type}` === "Text" && contains(textOf(it), text);
    return this.within(`text(${text})`, (it) => holds(it) && findShown(it, holds).length === 1);
  }

  having = (text: Pattern) =>
    this.derive(`having(${text})`, (found) => found.filter((it) => contains(textOf(it), text)));

  first = () => this.derive("first()", (found) => found.slice(0, 1));

  /** The only match, now. */
  one(): Element {
    const found = this.all();
    if (found.length === 1) return found[0];
    throw new Error(`${this.description} matches ${found.length}, on:\n${this.screenText()}`);
  }

  /** Its text now, with no waiting. */
  textContent = () => textOf(this.one());

  /** Waits for the only match to be enabled, and gives it the event. */
  async fire(event: string, ...values: unknown[]) {
    const enabled = () => {
      const element = this.one();
      if (!stateOf(element, "disabled") && takesTouches(element)) return element;
      throw new Error(`${this.description} is disabled`);
    };
    // It may be replaced between the wait and the event.
    let element;
    do element = await eventually(enabled);
    while (!this.all().includes(element));
    fireEvent(event === "press" ? pressedIn(element) : element, event, ...values);
  }

  click = () => this.fire("press");

  fill = (text: string) => this.fire("changeText", text);
}
