export { countWeeksBack, DAYS_PER_WEEK, getLocalDay, listDaysOfWeek, type LocalDay, shiftDay } from "./localDay";
export {
  createTimestamp,
  getClockTime,
  getTimestampDay,
  getWallClockDate,
  replaceTimestampPart,
  type Timestamp,
} from "./timestamp";
