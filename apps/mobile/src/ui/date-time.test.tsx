import { PortalProvider } from "@gorhom/portal";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { startI18n } from "../i18n";
import { DateTimeField } from "./DateTimeField";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

const SUGGESTED = new Date(2030, 5, 1, 10, 0);
const PICKED = new Date(2030, 5, 2, 14, 30);

function openPicker(os) {
  jest.replaceProperty(Platform, "OS", os);
  startI18n();
  const onChange = jest.fn();
  render(<DateTimeField label="Start" value={null} suggestion={SUGGESTED} onChange={onChange} />, {
    wrapper: PortalProvider,
  });
  fireEvent.press(screen.getByLabelText("Start: Not set"));
  return onChange;
}

test("Android asks for the day, then for the time on that day, and reports once", () => {
  const onChange = openPicker("android");
  const lastDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  expect(lastDialog()).toMatchObject({ mode: "date", value: SUGGESTED });

  const day = new Date(2030, 5, 2, 10, 0);
  lastDialog().onValueChange({}, day);
  expect(lastDialog()).toMatchObject({ mode: "time", value: day });

  lastDialog().onValueChange({}, PICKED);
  expect(onChange.mock.calls).toEqual([[PICKED]]);
});

test("iOS reports what was picked only on Done", () => {
  const onChange = openPicker("ios");
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, PICKED);
  expect(onChange).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Done"));
  expect(onChange.mock.calls).toEqual([[PICKED]]);
});
