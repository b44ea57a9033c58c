import { File } from "expo-file-system";

import { createDevicePhotoStorage } from "../devicePhotoStorage";

/** The URIs of the files and directories that exist. */
const mockUris = new Set<string>();

jest.mock("expo-file-system", () => {
  /** As in the native classes, `delete` throws for a missing path, and `move` is asynchronous and changes `uri`. */
  class FileSystemPath {
    constructor(...segments) {
      this.uri = segments.join("/");
    }

    get exists() {
      return [...mockUris].some(uri => uri.startsWith(this.uri));
    }

    create() {
      mockUris.add(this.uri);
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockUris) if (uri.startsWith(this.uri)) mockUris.delete(uri);
    }

    async move(destination) {
      await Promise.resolve();
      const parentUri = destination.uri.slice(0, destination.uri.lastIndexOf("/"));
      if (!mockUris.has(parentUri)) throw new Error(`${parentUri} does not exist`);
      this.delete();
      this.uri = destination.uri;
      this.create();
    }
  }
  return { File: FileSystemPath, Directory: FileSystemPath, Paths: { document: "/documents", cache: "/cache" } };
});

jest.mock("expo-image-manipulator", () => {
  async function saveAsync() {
    const uri = "/cache/ImageManipulator/encoded.jpg";
    mockUris.add(uri);
    return { uri };
  }
  const image = { width: 800, height: 600, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: "jpeg" } };
});

const SOURCE_URI = "/cache/Camera/source.jpg";
const PHOTO_URI = "photos/a.jpg";

const photoStorage = createDevicePhotoStorage();

beforeEach(() => mockUris.clear());

describe("createDevicePhotoStorage", () => {
  it("imports a photo into the document directory", async () => {
    await photoStorage.importPhoto(SOURCE_URI, PHOTO_URI);

    expect(photoStorage.resolveUri(PHOTO_URI)).toBe("/documents/photos/a.jpg");
  });

  it("imports a photo below rootSegments", async () => {
    const nestedStorage = createDevicePhotoStorage("demo");

    await nestedStorage.importPhoto(SOURCE_URI, PHOTO_URI);

    expect(nestedStorage.resolveUri(PHOTO_URI)).toBe("/documents/demo/photos/a.jpg");
  });

  it("deletes the encoded copy when the move fails", async () => {
    jest.spyOn(File.prototype, "move").mockRejectedValueOnce(new Error("Disk full"));

    await expect(photoStorage.importPhoto(SOURCE_URI, PHOTO_URI)).rejects.toThrow("Disk full");

    expect([...mockUris]).toEqual(["/documents/photos"]);
  });

  it("resolves a deleted photo to null", async () => {
    await photoStorage.importPhoto(SOURCE_URI, PHOTO_URI);

    photoStorage.deletePhoto(PHOTO_URI);

    expect(photoStorage.resolveUri(PHOTO_URI)).toBeNull();
  });

  it("ignores the deletion of a missing photo", () => {
    expect(() => photoStorage.deletePhoto(PHOTO_URI)).not.toThrow();
  });

  it("deletes all photos and no other document", () => {
    mockUris.add("/documents/photos/a.jpg").add("/documents/mmkv/evenbowl");

    photoStorage.deleteAllPhotos();

    expect([...mockUris]).toEqual(["/documents/mmkv/evenbowl"]);
  });

  it.each(["Camera", "ImagePicker", "ImageManipulator"])("deletes the temporary files in %s", directoryName => {
    mockUris.add(`/cache/${directoryName}/a.jpg`).add("/cache/font.ttf");

    photoStorage.deleteAllTemporaryFiles();

    expect([...mockUris]).toEqual(["/cache/font.ttf"]);
  });
});
