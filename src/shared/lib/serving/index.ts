export { formatPortion } from "./formatPortion";
export { isPortionLabel, type Portion, type PortionLabel } from "./portion";
export {
  formatQuantity,
  getQuantityValue,
  multiplyByQuantity,
  parseQuantity,
  type Quantity,
  SINGLE_QUANTITY,
} from "./quantity";
