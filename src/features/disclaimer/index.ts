export { DisclaimerScreen } from "./ui/DisclaimerScreen";
export { WelcomeScreen } from "./ui/WelcomeScreen";
