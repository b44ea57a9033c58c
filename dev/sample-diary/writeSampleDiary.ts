import { parseISO } from "date-fns/parseISO";
import { Asset } from "expo-asset";

import { createStores, type Stores } from "@/app/stores";
import { createDatabaseItem, createNewDraft, type MealDraft } from "@/entities/meal";
import { createTimestamp, getLocalDay, shiftDay } from "@/shared/lib/dates";
import type { Language } from "@/shared/lib/i18n";
import type { Services } from "@/shared/services";
import { encodePhoto } from "@/shared/services/device/encodePhoto";

import { SAMPLE_DAYS, SAMPLE_SNACKS, type SampleMeal } from "./sampleMeals";

const PHOTO_DAY_COUNT = 4;

async function saveSampleMeal(
  { catalogStore, diaryStore, draftStore }: Stores,
  draft: MealDraft,
  sample: SampleMeal,
): Promise<void> {
  const { openDraft, addItem, attachPhoto, closeDraft } = draftStore.getState();
  openDraft(draft, "new");

  for (const [foodId, portionCount] of Object.entries(sample.portionCounts)) {
    const food = catalogStore
      .getState()
      .getTableFoods()
      .find(({ id }) => id === foodId);
    if (!food) throw new Error(`foodId "${foodId}" is not in the bundled table`);
    addItem(
      createDatabaseItem(food, { portion: food.portions[0], quantity: { numerator: portionCount, denominator: 1 } }),
    );
  }
  if (sample.photo) {
    const asset = await Asset.fromModule(sample.photo).downloadAsync();
    // `attachPhoto` deletes its source, so it gets a temporary copy.
    await attachPhoto(await encodePhoto(asset.localUri ?? asset.uri));
  }

  const { items, photoUri } = draftStore.getState();
  diaryStore.getState().saveMeal({ ...draft, items, photoUri });
  closeDraft();
}

/** Writes sample meals, through the app's own save path, on each day that is one of `dayOffsets` before today. */
export async function writeSampleDiary(services: Services, language: Language, dayOffsets: number[]): Promise<void> {
  const stores = createStores(services);
  const now = new Date();
  for (const daysBack of dayOffsets) {
    for (const sample of SAMPLE_DAYS[daysBack % SAMPLE_DAYS.length] ?? []) {
      const eatenAt = parseISO(`${shiftDay(getLocalDay(now), -daysBack)}T${sample.time}`);
      if (eatenAt > now) continue;
      const draft: MealDraft = {
        ...createNewDraft(services.createId),
        eatenAt: createTimestamp(eatenAt),
        mealType: SAMPLE_SNACKS.includes(sample) ? "snack" : null,
        note: sample.note?.[language] ?? "",
      };
      await saveSampleMeal(stores, draft, daysBack < PHOTO_DAY_COUNT ? sample : { ...sample, photo: undefined });
    }
  }
}
