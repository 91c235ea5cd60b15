import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ServicesContext } from "../client-context";
import { startI18n } from "../i18n";
import { CrashBoundary } from "./CrashBoundary";

test("a screen that throws is reported, and offers a way back", () => {
  startI18n();
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = new Error("broken screen");
  const report = jest.fn();
  let left = false;
  function Current() {
    if (!left) throw fault;
    return <Text>Games</Text>;
  }
  render(
    <ServicesContext value={{ crashReporter: { report } }}>
      <CrashBoundary onLeave={() => (left = true)}>
        <Current />
      </CrashBoundary>
    </ServicesContext>,
  );
  expect(report).toHaveBeenCalledWith(fault);

  fireEvent.press(screen.getByText("Go back"));
  expect(screen.getByText("Games")).toBeOnTheScreen();
});
