export { CustomFoodSheet } from "./ui/CustomFoodSheet";
export { CustomFoodsScreen } from "./ui/CustomFoodsScreen";
