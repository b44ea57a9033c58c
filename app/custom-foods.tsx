export { CustomFoodsScreen as default } from "@/features/custom-foods";
