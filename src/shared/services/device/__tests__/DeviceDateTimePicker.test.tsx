import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { endOfToday } from "date-fns/endOfToday";
import { useCalendars } from "expo-localization";
import { Platform } from "react-native";

import { LocaleProviders } from "@test/LocaleProviders";
import { DeviceDateTimePicker } from "../DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: props => <View aria-label="Spinner" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  };
});

const INITIAL_DATE = new Date("2026-01-05T12:30");
const CHANGED_DATE = new Date("2026-01-04T12:30");

const MAXIMUM_DATE_CASES = [
  { mode: "date", limit: "the end of today", getExpectedDate: endOfToday },
  { mode: "time", limit: "nothing", getExpectedDate: () => undefined },
];

function renderPicker({ mode = "date", language = "en" } = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <LocaleProviders language={language}>
      <DeviceDateTimePicker mode={mode} initialDate={INITIAL_DATE} {...callbacks} />
    </LocaleProviders>,
  );
  return callbacks;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === "android") {
  describe("DeviceDateTimePicker on Android", () => {
    const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

    it.each(MAXIMUM_DATE_CASES)("limits the $mode to $limit", ({ mode, getExpectedDate }) => {
      renderPicker({ mode });

      expect(getDialogOptions().maximumDate).toEqual(getExpectedDate());
    });

    it("confirms the selected date", () => {
      const { onConfirm } = renderPicker();

      getDialogOptions().onValueChange({}, CHANGED_DATE);

      expect(onConfirm).toHaveBeenCalledWith(CHANGED_DATE);
    });

    it.each(["onDismiss", "onError"])("cancels on the dialog's %s callback", callbackName => {
      const { onCancel } = renderPicker();

      getDialogOptions()[callbackName]();

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it("dismisses the system dialog when unmounted", () => {
      renderPicker({ mode: "time" });

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
    });
  });
}

if (Platform.OS === "ios") {
  describe("DeviceDateTimePicker on iOS", () => {
    it.each(MAXIMUM_DATE_CASES)("limits the $mode to $limit", ({ mode, getExpectedDate }) => {
      renderPicker({ mode });

      expect(screen.getByLabelText("Spinner").props.maximumDate).toEqual(getExpectedDate());
    });

    it("confirms the selected date on Done", () => {
      const { onConfirm } = renderPicker();
      fireEvent(screen.getByLabelText("Spinner"), "valueChange", {}, CHANGED_DATE);

      fireEvent.press(screen.getByRole("button", { name: "Done" }));

      expect(onConfirm).toHaveBeenCalledWith(CHANGED_DATE);
    });

    it("discards the selected date on Cancel", () => {
      const { onConfirm, onCancel } = renderPicker();
      fireEvent(screen.getByLabelText("Spinner"), "valueChange", {}, CHANGED_DATE);

      fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

      expect(onCancel).toHaveBeenCalledTimes(1);
      expect(onConfirm).not.toHaveBeenCalled();
    });

    it.each([
      { mode: "date", uses24hourClock: true, expectedLocale: "ko" },
      { mode: "time", uses24hourClock: false, expectedLocale: "ko" },
      { mode: "time", uses24hourClock: true, expectedLocale: undefined },
    ])(
      "sets the $mode locale to $expectedLocale when uses24hourClock is $uses24hourClock",
      ({ mode, uses24hourClock, expectedLocale }) => {
        jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock }]);

        renderPicker({ mode, language: "ko" });

        expect(screen.getByLabelText("Spinner").props.locale).toBe(expectedLocale);
      },
    );
  });
}
