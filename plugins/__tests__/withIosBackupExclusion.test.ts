import { addBackupExclusion } from "../withIosBackupExclusion";

const APP_DELEGATE_SOURCE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    let delegate = ReactNativeDelegate()
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}`;

describe("addBackupExclusion", () => {
  it("inserts the exclusion at the start of the launch method", () => {
    const source = addBackupExclusion(APP_DELEGATE_SOURCE);

    expect(source).toMatch(/-> Bool \{.*isExcludedFromBackup = true.*let delegate/s);
  });

  it("leaves a source that already has the exclusion unchanged", () => {
    const source = addBackupExclusion(APP_DELEGATE_SOURCE);

    expect(addBackupExclusion(source)).toBe(source);
  });

  it("throws when the launch method is not found", () => {
    expect(() => addBackupExclusion("class AppDelegate: ExpoAppDelegate {}")).toThrow("Failed to match");
  });
});
