import type { Food } from "@/entities/food/model/food";

function findDuplicates(foods: Food[], field: "sourceRef" | "nameEn" | "nameKo"): string[] {
  const firstFoodByKey = new Map<string, Food>();
  return foods.flatMap(food => {
    // RDA codes are case-sensitive; names that differ only in case, spaces or punctuation look alike.
    const key = field === "sourceRef" ? food[field] : food[field].toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
    const firstFood = firstFoodByKey.get(key);
    if (firstFood) return [`${food.sourceRef}: ${field} "${food[field]}" is also used by ${firstFood.sourceRef}`];
    firstFoodByKey.set(key, food);
    return [];
  });
}

function findRepeatedPortionLabels(foods: Food[]): string[] {
  return foods
    .filter(({ portions }) => new Set(portions.map(({ label }) => label)).size < portions.length)
    .map(food => `${food.sourceRef}: portions repeat a label`);
}

export function findTableErrors(foods: Food[]): string[] {
  return [
    ...findDuplicates(foods, "sourceRef"),
    ...findDuplicates(foods, "nameEn"),
    ...findDuplicates(foods, "nameKo"),
    ...findRepeatedPortionLabels(foods),
  ];
}
