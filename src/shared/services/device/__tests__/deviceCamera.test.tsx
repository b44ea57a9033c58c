import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { createRef } from "react";

import { deviceCamera } from "../deviceCamera";

const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View aria-label="Camera view" {...props} />;
  }
  return { CameraView, Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() } };
});

function renderPreview() {
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<deviceCamera.Preview {...props} />);
  return props;
}

describe("deviceCamera", () => {
  it.each([true, false])("returns %s as the current permission", async granted => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted });

    expect(await deviceCamera.hasPermission()).toBe(granted);
  });

  it.each([true, false])("returns %s as the result of the permission prompt", async granted => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

    expect(await deviceCamera.requestPermission()).toBe(granted);
  });

  it.each([
    ["cameraReady", "onReady"],
    ["mountError", "onUnavailable"],
  ])("forwards the %s event to %s", (eventName, callbackName) => {
    const props = renderPreview();

    fireEvent(screen.getByLabelText("Camera view"), eventName);

    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  it("returns the URI of the captured photo", async () => {
    const { ref } = renderPreview();
    mockTakePicture.mockResolvedValue({ uri: "file:///cache/Camera/a.jpg" });

    expect(await ref.current.takePhoto()).toBe("file:///cache/Camera/a.jpg");
  });

  it("rejects when the camera returns no picture", async () => {
    const { ref } = renderPreview();
    mockTakePicture.mockResolvedValue(undefined);

    await expect(ref.current.takePhoto()).rejects.toThrow("takePictureAsync returned no picture");
  });
});
