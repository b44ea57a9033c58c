export { ManualItemSheet } from "./ui/ManualItemSheet";
