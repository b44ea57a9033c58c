import { createDeviceServices } from "..";

jest.mock("@react-native-community/datetimepicker", () => ({}));

it("has an ad banner that renders nothing", () => {
  expect(createDeviceServices().adBanner.render()).toBeNull();
});
