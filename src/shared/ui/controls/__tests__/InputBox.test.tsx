import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { LocaleProviders } from "@test/LocaleProviders";
import { InputBox } from "../InputBox";

function renderInput(props) {
  render(
    <LocaleProviders>
      <InputBox label="Value" {...props} />
    </LocaleProviders>,
  );
  return screen.getByLabelText("Value");
}

describe("InputBox", () => {
  it.each([
    { enterKeyHint: "next", expectedLabel: "Next" },
    { enterKeyHint: undefined, expectedLabel: "Done" },
  ])("labels the number pad's toolbar button $expectedLabel", ({ enterKeyHint, expectedLabel }) => {
    const input = renderInput({ inputMode: "decimal", enterKeyHint });

    expect(input).toHaveProp("inputAccessoryViewButtonLabel", expectedLabel);
  });

  it("gives a multiline input no toolbar label", () => {
    const input = renderInput({ multiline: true });

    expect(input.props.inputAccessoryViewButtonLabel).toBeUndefined();
  });

  it("limits a multiline input to a sixth of the window height", () => {
    Dimensions.set({ window: { width: 320, height: 600, scale: 2, fontScale: 1 } });

    const input = renderInput({ multiline: true });

    expect(input).toHaveStyle({ maxHeight: 100 });
  });
});
