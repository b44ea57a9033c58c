export { MealDetailScreen } from "./ui/MealDetailScreen";
export { PhotoViewerScreen } from "./ui/PhotoViewerScreen";
