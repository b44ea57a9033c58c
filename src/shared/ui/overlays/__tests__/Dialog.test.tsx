import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

import { LocaleProviders } from "@test/LocaleProviders";
import { Dialog } from "../Dialog";

function renderDialog() {
  const onCancel = jest.fn();
  render(
    <LocaleProviders>
      <Dialog title="Delete this meal?" confirmLabel="Delete" onConfirm={jest.fn()} onCancel={onCancel} />
    </LocaleProviders>,
  );
  return { onCancel };
}

if (Platform.OS === "android") {
  describe("Dialog on Android", () => {
    it("cancels on Back", () => {
      const { onCancel } = renderDialog();

      fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === "ios") {
  describe("Dialog on iOS", () => {
    it("presents no native modal", () => {
      renderDialog();

      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    });

    it("cancels on the VoiceOver escape gesture", () => {
      const { onCancel } = renderDialog();

      fireEvent(screen.getByText("Delete this meal?"), "accessibilityEscape");

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  });
}
