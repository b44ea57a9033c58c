import { createDeviceServices } from "..";

it("has an ad banner that renders nothing", () => {
  expect(createDeviceServices().adBanner.render()).toBeNull();
});
