import { StyleSheet } from "react-native";
import type { ReactTestInstance as Element } from "react-test-renderer";

export type { Element };

const isHost = (element: Element) => typeof element.type === "string";

const isAriaHidden = ({ props }: Element) =>
  props["aria-hidden"] || props.accessibilityElementsHidden;

/** Screens beneath the top one stay mounted. */
const isCoveredScreen = (element: Element) =>
  String(element.type).startsWith("RNSScreen") &&
  (isAriaHidden(element) || element.props.activityState === 0);

/** The native views in `scope`, itself included, that pass the test and are not on a covered screen. */
export function findShown(scope: Element | string, test: (element: Element) => boolean): Element[] {
  if (typeof scope === "string" || (isHost(scope) && isCoveredScreen(scope))) return [];
  const inside = scope.children.flatMap((child) => findShown(child, test));
  return isHost(scope) && test(scope) ? [scope, ...inside] : inside;
}

/** Whether a screen reader reaches it. */
export const isHeard = (element: Element | null): boolean =>
  element === null || (!(isHost(element) && isAriaHidden(element)) && isHeard(element.parent));

export const takesTouches = (element: Element | null): boolean =>
  element === null ||
  (StyleSheet.flatten(isHost(element) && element.props.style)?.pointerEvents !== "none" &&
    takesTouches(element.parent));

export const roleOf = ({ props, type }: Element) =>
  props.role ?? props.accessibilityRole ?? (`${type}` === "ActivityIndicator" && "progressbar");

export const labelOf = ({ props }: Element) => props["aria-label"] ?? props.accessibilityLabel;

export const stateOf = ({ props }: Element, state: string) =>
  Boolean(props[`aria-${state}`] ?? props.accessibilityState?.[state]);

const rawText = (node: Element | string): string =>
  typeof node === "string" ? node : node.children.map(rawText).join("");

function rawName(node: Element | string): string {
  if (typeof node === "string") return node;
  if (!isHost(node)) return node.children.map(rawName).join(" ");
  if (isAriaHidden(node)) return "";
  if (labelOf(node)) return labelOf(node);
  return String(node.type) === "Text" ? rawText(node) : node.children.map(rawName).join(" ");
}

const tidy = (text: string) => text.replace(/\s+/g, " ").trim();

export const textOf = (element: Element) => tidy(rawText(element));

/** What a screen reader says. */
export const nameOf = (element: Element) => tidy(rawName(element));

export type Pattern = string | RegExp;

export const equals = (text: string | undefined, pattern: Pattern) =>
  text !== undefined && (typeof pattern === "string" ? text === pattern : pattern.test(text));

export const contains = (text: string | undefined, pattern: Pattern) =>
  typeof pattern === "string" ? Boolean(text?.includes(pattern)) : equals(text, pattern);
