export { HomeScreen as default } from "@/features/daily-overview";
