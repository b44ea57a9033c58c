import { buildDraft, seedMeal } from "@test/builders";

import { createEditDraft } from "../../model/mealDraft";
import { launchStores, throwWriteError, WRITE_ERROR } from "../../storage/__tests__/testContext";

function openNewDraft() {
  const context = launchStores();
  context.openEditor(buildDraft({ mealId: "lunch" }), "new");
  return context;
}

function openMealWithPhoto() {
  const context = launchStores();
  const meal = seedMeal(context.services, { hasPhoto: true });
  context.openEditor(createEditDraft(meal), "edit");
  return { ...context, meal };
}

describe("the photo of a new meal", () => {
  it("has a relative URI whose file name starts with the meal id", async () => {
    expect(await openNewDraft().attachNewPhoto()).toMatch(/^photos\/lunch_.+\.jpg$/);
  });

  it("leaves no temporary file", async () => {
    const { attachNewPhoto, photoStorage } = openNewDraft();

    await attachNewPhoto();

    expect([...photoStorage.temporaryUris]).toEqual([]);
  });

  it.each([
    ["it is replaced", ({ attachNewPhoto }) => attachNewPhoto()],
    ["it is removed", ({ getDraft }) => getDraft().removePhoto()],
    ["the draft is discarded", ({ getDraft }) => getDraft().closeDraft()],
    ["another new draft is opened", ({ openEditor }) => openEditor(buildDraft(), "new")],
  ])("is deleted when %s", async (_, changeDraft) => {
    const context = openNewDraft();
    const photoUri = await context.attachNewPhoto();

    await changeDraft(context);

    expect(context.photoStorage.photoUris).not.toContain(photoUri);
  });

  it.each(["removePhoto", "closeDraft"])("is deleted when %s is called during its import", async method => {
    const { attachNewPhoto, getDraft, photoStorage } = openNewDraft();

    const pendingImport = attachNewPhoto();
    getDraft()[method]();

    expect(await pendingImport).toBeNull();
    expect([...photoStorage.photoUris]).toEqual([]);
  });

  it("is the later of two overlapping imports", async () => {
    const { attachNewPhoto, getDraft, photoStorage } = openNewDraft();

    const pendingImports = [attachNewPhoto(), attachNewPhoto()];
    const laterUri = getDraft().pendingPhotoUri;
    await Promise.all(pendingImports);

    expect(getDraft().photoUri).toBe(laterUri);
    expect([...photoStorage.photoUris]).toEqual([laterUri]);
  });

  it("stays, with the failure reported, when its replacement cannot be imported", async () => {
    const { attachNewPhoto, getDraft, photoStorage } = openNewDraft();
    const photoUri = await attachNewPhoto();
    jest.spyOn(photoStorage, "importPhoto").mockRejectedValue(WRITE_ERROR);

    await attachNewPhoto();

    expect(getDraft()).toMatchObject({ photoUri, pendingPhotoUri: null, hasPhotoFailed: true });
  });

  it("is restored with the unfinished meal after a restart", async () => {
    const { attachNewPhoto, services, photoStorage } = openNewDraft();
    const photoUri = await attachNewPhoto();

    const snapshot = launchStores(services).getDraft().readSnapshot();

    expect(snapshot.photoUri).toBe(photoUri);
    expect([...photoStorage.photoUris]).toEqual([photoUri]);
  });

  it("is kept while a snapshot that could not be updated refers to it", async () => {
    const { attachNewPhoto, getDraft, services, storage, photoStorage } = openNewDraft();
    await attachNewPhoto();
    jest.spyOn(storage, "set").mockImplementationOnce(throwWriteError);

    getDraft().removePhoto();

    const snapshot = launchStores(services).getDraft().readSnapshot();
    expect([...photoStorage.photoUris]).toEqual([snapshot.photoUri]);
  });
});

describe("the photo of a saved meal", () => {
  it.each([
    ["replaced", ({ attachNewPhoto }) => attachNewPhoto()],
    ["removed", ({ getDraft }) => getDraft().removePhoto()],
  ])("is the only file left when it is %s in a discarded edit", async (_, changePhoto) => {
    const context = openMealWithPhoto();

    await changePhoto(context);
    context.getDraft().closeDraft();

    expect([...context.photoStorage.photoUris]).toEqual([context.meal.photoUri]);
  });

  it("is the only file left when the app ends before its replacement is saved", async () => {
    const { attachNewPhoto, services, photoStorage, meal } = openMealWithPhoto();
    await attachNewPhoto();

    launchStores(services);

    expect([...photoStorage.photoUris]).toEqual([meal.photoUri]);
  });

  it("is deleted when its replacement is saved", async () => {
    const { attachNewPhoto, diary, getDraft, photoStorage, meal } = openMealWithPhoto();
    const photoUri = await attachNewPhoto();

    diary.saveMeal({ ...createEditDraft(meal), photoUri });
    getDraft().closeDraft();

    expect([...photoStorage.photoUris]).toEqual([photoUri]);
  });
});
