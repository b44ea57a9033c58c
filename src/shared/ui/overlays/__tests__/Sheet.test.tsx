import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { LocaleProviders } from "@test/LocaleProviders";
import { Sheet } from "../Sheet";

function SheetRoute() {
  return (
    <LocaleProviders>
      <Sheet title="White rice" footer={null} />
    </LocaleProviders>
  );
}

describe("Sheet", () => {
  it("dismisses the keyboard of the screen below", () => {
    const dismissSpy = jest.spyOn(Keyboard, "dismiss");

    renderRouter({ index: SheetRoute });

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    { isVisible: false, expectedLineCount: 3 },
    { isVisible: true, expectedLineCount: 1 },
  ])(
    "limits the title's line count to $expectedLineCount when keyboard.isVisible is $isVisible",
    ({ isVisible, expectedLineCount }) => {
      jest.mocked(useKeyboardState).mockImplementation(selector => selector({ isVisible }));

      renderRouter({ index: SheetRoute });

      expect(screen.getByText("White rice")).toHaveProp("numberOfLines", expectedLineCount);
    },
  );
});
