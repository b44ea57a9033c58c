export { type CloseOptions, useCloseScreen } from "./useCloseScreen";
export { type DiscardGuard, useDiscardGuard } from "./useDiscardGuard";
