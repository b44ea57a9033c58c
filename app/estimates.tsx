export { EstimateGuideScreen as default } from "@/features/estimate-guide";
