export { WelcomeScreen as default } from "@/features/disclaimer";
