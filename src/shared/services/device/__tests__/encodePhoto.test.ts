import { ImageManipulator } from "expo-image-manipulator";

import { encodePhoto } from "../encodePhoto";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "file:///cache/ImagePicker/a.heic";
const ENCODED_URI = "file:///cache/ImageManipulator/b.jpg";

function mockManipulator({ width = 4032, height = 3024 } = {}) {
  const saveAsync = jest.fn(async () => ({ uri: ENCODED_URI }));
  const releaseImage = jest.fn();
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: releaseImage })),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, saveAsync, releaseImage };
}

describe("encodePhoto", () => {
  it("returns the URI of a JPEG copy", async () => {
    const { saveAsync } = mockManipulator();

    expect(await encodePhoto(SOURCE_URI)).toBe(ENCODED_URI);
    expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  });

  it.each([
    { width: 4032, height: 3024, expectedSize: { width: 1600 } },
    { width: 3024, height: 4032, expectedSize: { height: 1600 } },
    { width: 1601, height: 1601, expectedSize: { width: 1600 } },
  ])("limits the longer side of a $width x $height image", async ({ width, height, expectedSize }) => {
    const { context } = mockManipulator({ width, height });

    await encodePhoto(SOURCE_URI);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it("does not enlarge a small image", async () => {
    const { context } = mockManipulator({ width: 800, height: 600 });

    await encodePhoto(SOURCE_URI);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it("releases the context when the image cannot be decoded", async () => {
    const { context } = mockManipulator();
    context.renderAsync.mockRejectedValue(new Error("Corrupt image"));

    await expect(encodePhoto(SOURCE_URI)).rejects.toThrow("Corrupt image");

    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it("releases every rendered image when the write fails", async () => {
    const { context, saveAsync, releaseImage } = mockManipulator();
    saveAsync.mockRejectedValue(new Error("Disk full"));

    await expect(encodePhoto(SOURCE_URI)).rejects.toThrow("Disk full");

    expect(releaseImage).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  });
});
