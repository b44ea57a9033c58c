import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker";

import { pickLibraryPhoto } from "../pickLibraryPhoto";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = "file:///cache/ImagePicker/a.heic";

function rejectNextLaunch(permissionStatus) {
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error("Failed to read the image"));
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: permissionStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
});

describe("pickLibraryPhoto", () => {
  it("returns the URI of the picked photo", async () => {
    expect(await pickLibraryPhoto()).toEqual({ status: "picked", uri: PICKED_URI });
  });

  it("reports a cancellation", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickLibraryPhoto()).toEqual({ status: "cancelled" });
  });

  it("reports a denial when the picker fails without permission", async () => {
    rejectNextLaunch("denied");

    expect(await pickLibraryPhoto()).toEqual({ status: "denied" });
  });

  it.each(["undetermined", "granted"])("rethrows a failure when the permission is %s", async permissionStatus => {
    rejectNextLaunch(permissionStatus);

    await expect(pickLibraryPhoto()).rejects.toThrow("Failed to read the image");
  });

  it("launches one picker for two concurrent calls", async () => {
    await Promise.all([pickLibraryPhoto(), pickLibraryPhoto()]);

    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  });

  it("launches the picker again after a failure", async () => {
    rejectNextLaunch("denied");
    await pickLibraryPhoto();

    expect(await pickLibraryPhoto()).toEqual({ status: "picked", uri: PICKED_URI });
  });
});
