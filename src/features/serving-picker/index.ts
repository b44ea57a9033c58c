export { ServingPickerSheet } from "./ui/ServingPickerSheet";
