export { EstimateGuideScreen } from "./ui/EstimateGuideScreen";
