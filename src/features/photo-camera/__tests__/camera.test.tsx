import { fireEvent, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { View } from "react-native";

import {
  advanceTime,
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  tapControl,
} from "@test/app";
import { injectDelay, INJECTED_DELAY_MS, injectFailure, resumeApp } from "@test/system";

/** Returns services with a camera whose `ready` and `unavailable` events the test fires. */
function createCameraServices() {
  const services = createRiceServices();
  const handle = { takePhoto: async () => services.photoStorage.createTemporaryFile() };
  services.camera.Preview = function Preview({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View aria-label="Camera preview" {...props} />;
  };
  return { services, handle };
}

async function openCamera(services = createRiceServices()) {
  await launchApp(services, { url: "/log-meal" });
  await tapControl("Camera");
  return services;
}

function emitCameraEvent(eventName) {
  fireEvent(screen.getByLabelText("Camera preview"), eventName);
}

describe("the viewfinder", () => {
  it("disables the shutter while the camera starts", async () => {
    await openCamera(createCameraServices().services);

    expect(screen.getByText("Starting camera…")).toBeOnTheScreen();
    expect(getButton("Take photo")).toBeDisabled();
  });

  it("enables the shutter once the camera is ready", async () => {
    await openCamera(createCameraServices().services);

    emitCameraEvent("ready");

    expect(screen.queryByText("Starting camera…")).toBeNull();
    expect(getButton("Take photo")).toBeEnabled();
  });

  it("offers to start an unavailable camera again", async () => {
    await openCamera(createCameraServices().services);
    emitCameraEvent("unavailable");
    expect(getHeading("Camera unavailable")).toBeOnTheScreen();

    await tapControl("Try again");

    expect(screen.getByText("Starting camera…")).toBeOnTheScreen();
  });

  it("reports a failed capture and allows another", async () => {
    const { services, handle } = createCameraServices();
    injectFailure(handle, "takePhoto");
    await openCamera(services);
    emitCameraEvent("ready");

    await tapControl("Take photo");

    expect(screen.getByText("The photo could not be taken. Try again.")).toBeOnTheScreen();
    expect(getButton("Take photo")).toBeEnabled();
  });

  it("deletes a capture that finishes after it has closed", async () => {
    const { services, handle } = createCameraServices();
    injectDelay(handle, "takePhoto");
    await openCamera(services);
    emitCameraEvent("ready");
    await tapControl("Take photo");
    await tapControl("Close");

    await advanceTime(INJECTED_DELAY_MS);

    expect(services.photoStorage.temporaryUris.size).toBe(0);
  });

  it("takes one photo on a double tap", async () => {
    const services = await openCamera();

    await doubleTapControl("Take photo");

    expect(services.photoStorage.temporaryUris.size).toBe(1);
  });
});

describe("the review", () => {
  it("attaches one photo and returns to the editor on a double tap of Use photo", async () => {
    const services = await openCamera();
    await tapControl("Take photo");

    await doubleTapControl("Use photo");

    expect(getHeading("Log meal")).toBeOnTheScreen();
    expect(screen.getByLabelText("Meal photo")).toBeOnTheScreen();
    expect(services.photoStorage.photoUris.size).toBe(1);
  });

  it("returns to the viewfinder on Retake", async () => {
    await openCamera();
    await tapControl("Take photo");

    await tapControl("Retake");

    expect(getButton("Take photo")).toBeEnabled();
  });

  it.each(["Use photo", "Retake", "Close"])("leaves no temporary file after %s", async controlName => {
    const services = await openCamera();
    await tapControl("Take photo");

    await tapControl(controlName);

    expect(services.photoStorage.temporaryUris.size).toBe(0);
  });
});

describe("without camera access", () => {
  async function openDeniedCamera() {
    const services = createRiceServices();
    services.camera.hasPermission.mockResolvedValue(false);
    return openCamera(services);
  }

  it("links to the system settings", async () => {
    const services = await openDeniedCamera();

    await tapControl("Open settings");

    expect(getHeading("Camera access needed")).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("starts the camera when the app resumes with access", async () => {
    const services = await openDeniedCamera();
    services.camera.hasPermission.mockResolvedValue(true);

    await resumeApp();

    expect(getButton("Take photo")).toBeEnabled();
  });

  it("shows the same explanation when the permission cannot be read", async () => {
    const services = createRiceServices();
    services.camera.hasPermission.mockRejectedValue(new Error("Injected failure in hasPermission"));

    await openCamera(services);

    expect(getHeading("Camera access needed")).toBeOnTheScreen();
  });
});
