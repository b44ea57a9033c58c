/** Uses `require` so that the table is evaluated on first use and not at start-up. */
export function loadFoodTable(): unknown {
  return require("../../../../assets/data/foods.json");
}
