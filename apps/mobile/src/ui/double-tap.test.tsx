import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Button } from "./Button";
import { ChoiceRow } from "./ChoiceRow";
import { DoubleTapProvider } from "./DoubleTapProvider";
import { Field } from "./Field";

jest.useFakeTimers();

const acted = jest.fn();
const show = (controls) => render(controls, { wrapper: DoubleTapProvider });
const actions = () => acted.mock.calls.map(([name]) => name);

/** As React Native does it: a touch is offered to each view from the root down, and then pressed. */
function tap(text, timestamp, pageY = 600) {
  const target = screen.getByText(text);
  const views = [];
  for (let view = target; view; view = view.parent) {
    if (typeof view.type === "string") views.unshift(view);
  }
  const nativeEvent = { pageX: 180, pageY, timestamp };
  for (const { props } of views) props.onStartShouldSetResponderCapture?.({ nativeEvent });
  fireEvent.press(target);
}

const button = (label, props) => <Button label={label} onPress={() => acted(label)} {...props} />;

function Replaced({ first, second, ...secondProps }) {
  const [done, setDone] = useState(false);
  return done ? button(second, secondProps) : button(first, { onPress: () => setDone(true) });
}

test.each([0, 120, 300, 450])(
  "a button that came under the finger ignores a tap %d ms on",
  (ms) => {
    show(<Replaced first="Save" second="Start live" />);
    tap("Save", 1000);
    tap("Start live", 1000 + ms, 620);
    expect(actions()).toEqual([]);

    tap("Start live", 1600 + ms);
    expect(actions()).toEqual(["Start live"]);
  },
);

test("drumming on a busy button does not press the one that follows it", () => {
  show(button("Save", { busy: true }));
  for (const at of [0, 300, 600, 900]) tap("Save", at);
  screen.rerender(button("Start live"));
  tap("Start live", 1200);
  expect(actions()).toEqual([]);
});

test("a quick tap somewhere else acts", () => {
  show(<Replaced first="Save" second="Back" />);
  tap("Save", 0);
  tap("Back", 120, 30);
  expect(actions()).toEqual(["Back"]);
});

test("a screen reader's press acts, also after an ignored tap", () => {
  show(<Replaced first="Save" second="Start live" />);
  tap("Save", 0);
  tap("Start live", 120);
  fireEvent.press(screen.getByText("Start live"));
  expect(actions()).toEqual(["Start live"]);
});

test("a list is ticked as fast as the finger goes", () => {
  const names = ["Ana", "Bo", "Cy"];
  show(
    names.map((name) => (
      <ChoiceRow key={name} title={name} multiple checked={false} onPress={() => acted(name)} />
    )),
  );
  names.forEach((name, index) => tap(name, 120 * index, 200 + 30 * index));
  expect(actions()).toEqual(names);
});

test("a repeatable button that has just appeared ignores the tap too", () => {
  show(<Replaced first="Join live" second="Zoom in" repeatable />);
  tap("Join live", 0);
  tap("Zoom in", 200);
  expect(actions()).toEqual([]);

  for (const at of [1000, 1120, 1240]) tap("Zoom in", at);
  expect(actions()).toHaveLength(3);
});

test("Enter twice submits once, and again after typing or a pause", () => {
  show(<Field label="Password" onSubmitEditing={acted} />);
  const field = screen.getByLabelText("Password");
  const enterAfter = (ms) => {
    jest.advanceTimersByTime(ms);
    fireEvent(field, "submitEditing");
    return acted.mock.calls.length;
  };
  expect([enterAfter(0), enterAfter(120), enterAfter(300), enterAfter(600)]).toEqual([1, 1, 1, 2]);
  fireEvent.changeText(field, "another");
  expect(enterAfter(0)).toBe(3);
});

test("Enter does nothing while the form is being sent", () => {
  show(<Field label="Password" busy onSubmitEditing={acted} />);
  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  expect(acted).not.toHaveBeenCalled();
});
