export { PhotoCameraScreen } from "./ui/PhotoCameraScreen";
