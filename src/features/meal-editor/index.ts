export { EditMealScreen } from "./ui/EditMealScreen";
export { NewMealScreen } from "./ui/NewMealScreen";
