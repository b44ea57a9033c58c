export { createRecordStore, hasNewerSchema, type RecordResult, type RecordStore } from "./recordStore";
export { runBestEffort } from "./runBestEffort";
