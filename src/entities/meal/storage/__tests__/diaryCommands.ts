import * as fc from "fast-check";

import { buildItem } from "@test/builders";

import type { MealDraft } from "../../model/meal";
import { createEditDraft, createNewDraft } from "../../model/mealDraft";
import { type launchStores, WRITE_ERROR } from "./testContext";

export const MODEL_DAYS = ["2026-10-07", "2026-10-08", "2026-10-09"];

type App = ReturnType<typeof launchStores>;

/** The last acknowledged draft of each meal that the user has not deleted, by meal id. */
export type DiaryModel = Map<string, MealDraft>;

export interface Command {
  type: "create" | "edit" | "move" | "replacePhoto" | "removePhoto" | "delete" | "restart";
  /** How the editor closes. "terminate" ends the app with the editor open. */
  outcome: "save" | "discard" | "terminate";
  /** Selects a saved meal, modulo their count. */
  mealIndex: number;
  localDay: string;
  carbsG: number;
  hasPhoto: boolean;
  /** Whether "create" continues an unfinished meal or starts over. */
  restoresSnapshot: boolean;
}

function createWeightedArbitrary(weights: Record<string, number>) {
  return fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

export const commandArbitrary = fc.record({
  type: createWeightedArbitrary({
    create: 5,
    edit: 2,
    move: 2,
    replacePhoto: 3,
    removePhoto: 1,
    delete: 2,
    restart: 1,
  }),
  outcome: createWeightedArbitrary({ save: 6, discard: 1, terminate: 2 }),
  mealIndex: fc.nat(9),
  localDay: fc.constantFrom(...MODEL_DAYS),
  carbsG: fc.nat(100),
  hasPhoto: fc.boolean(),
  restoresSnapshot: fc.boolean(),
});

/** Returns whether `operation` was acknowledged, which it is unless the injected error reaches the caller. */
function tryOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch (error) {
    if (error !== WRITE_ERROR) throw error;
    return false;
  }
}

async function runEditor(app: App, model: DiaryModel, command: Command, initialDraft: MealDraft) {
  const { type, outcome } = command;
  const isNew = type === "create";
  const eatenAt = isNew || type === "move" ? `${command.localDay}T08:00:00-04:00` : initialDraft.eatenAt;

  app.openEditor(initialDraft, isNew ? "new" : "edit");
  if (isNew || type === "edit") app.getDraft().addItem(buildItem({ carbsG: command.carbsG }));
  if ((isNew && command.hasPhoto) || type === "replacePhoto") await app.attachNewPhoto();
  if (type === "removePhoto") app.getDraft().removePhoto();

  const { items, photoUri } = app.getDraft();
  const draft = { ...initialDraft, eatenAt, items, photoUri };
  if (outcome === "save" && tryOperation(() => app.diary.saveMeal(draft))) model.set(draft.mealId, draft);
  if (outcome !== "terminate") app.getDraft().closeDraft();
}

/** Applies `command` to `app`, and to `model` if `app` acknowledges it. The caller performs restarts. */
export async function runCommand(app: App, model: DiaryModel, command: Command) {
  if (command.type === "restart") return;
  if (command.type === "create") {
    const snapshot = command.restoresSnapshot ? app.getDraft().readSnapshot() : undefined;
    return runEditor(app, model, command, snapshot ?? createNewDraft(app.services.createId));
  }
  if (model.size === 0) return;

  const mealId = [...model.keys()][command.mealIndex % model.size];
  if (command.type !== "delete") return runEditor(app, model, command, createEditDraft(app.diary.findMeal(mealId)));
  if (tryOperation(() => app.diary.deleteMeal(mealId))) model.delete(mealId);
}
