import * as fc from "fast-check";

import { type Command, commandArbitrary, type DiaryModel, MODEL_DAYS, runCommand } from "./diaryCommands";
import { type Fault, injectFault } from "./faultInjection";
import { createStoreServices, launchStores } from "./testContext";

fc.configureGlobal({ seed: 1, numRuns: 30 });

const commandsArbitrary = fc.array(commandArbitrary, { minLength: 6, maxLength: 12 });

/** The commands use whole grams and a GI of 50, so binary floating point adds their values exactly. */
function sumItemField(drafts, field: string): number {
  return drafts.flatMap(draft => draft.items).reduce((sum, item) => sum + item[field], 0);
}

function sortById(meals) {
  return [...meals].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function expectAcknowledgedMeals({ diary, storage }, model: DiaryModel) {
  for (const localDay of MODEL_DAYS) {
    const drafts = [...model.values()].filter(draft => draft.eatenAt.startsWith(localDay));
    const day = diary.readDay(localDay);

    expect({ ...day, meals: sortById(day.meals) }).toMatchObject({
      meals: sortById(drafts.map(({ mealId, eatenAt, items, photoUri }) => ({ id: mealId, eatenAt, items, photoUri }))),
      unreadableCount: 0,
      totalCarbsG: sumItemField(drafts, "carbsG"),
      totalKcal: sumItemField(drafts, "kcal"),
      glycemicLoad: sumItemField(drafts, "itemLoad"),
    });
  }
  expect(storage.getAllKeys().filter(key => key.startsWith("meal:"))).toHaveLength(model.size);
}

function expectOnlyReferencedFiles({ getDraft, photoStorage }, model: DiaryModel) {
  const referencedUris = [...model.values(), getDraft().readSnapshot()].flatMap(draft => draft?.photoUri ?? []);

  expect([...photoStorage.photoUris, ...photoStorage.temporaryUris].sort()).toEqual(referencedUris.sort());
}

/** Runs `commands` on an empty diary, checks it after a last restart, and returns the number of writes. */
async function verifyCommands(commands: Command[], fault?: Fault): Promise<number> {
  const services = createStoreServices();
  const injector = injectFault(services, fault);
  const model: DiaryModel = new Map();

  let app = launchStores(injector.services);
  for (const command of commands) {
    await runCommand(app, model, command);
    let needsRestart = command.type === "restart" || command.outcome === "terminate" || injector.hasCrashed();
    // The clean-up of a restart can itself crash.
    while (needsRestart) {
      injector.recoverFromCrash();
      app = launchStores(injector.services);
      needsRestart = injector.hasCrashed();
    }
  }

  const restartedApp = launchStores(services);
  expectAcknowledgedMeals(restartedApp, model);
  expectOnlyReferencedFiles(restartedApp, model);
  return injector.getWriteCount();
}

describe("random sequences of diary commands", () => {
  it.each(["write error", "crash"])("lose no meal and orphan no file with a %s at each write in turn", async kind => {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async commands => {
        const writeCount = await verifyCommands(commands);

        for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
          await verifyCommands(commands, { kind, writeIndex }).catch(cause => {
            throw new Error(`verification failed after a ${kind} at writeIndex ${writeIndex}`, { cause });
          });
        }
      }),
    );
  });
});
