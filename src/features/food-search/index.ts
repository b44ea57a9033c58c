export { FoodSearchScreen } from "./ui/FoodSearchScreen";
