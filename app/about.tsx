export { AboutScreen as default } from "@/features/preferences";
