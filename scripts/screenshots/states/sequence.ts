import type { AppPage } from "../../../e2e/support/AppPage";

/** States that share one page load. */
export interface Sequence {
  name: string;
  /** Names that dev/createDevServices.ts reads. */
  scenarios: string[];
  pathname?: string;
  /** Matches the console error that `scenarios` cause. */
  expectedError?: RegExp;
  /** Maps each state's name to the steps that reach it from the state before it. */
  states: Record<string, (app: AppPage) => Promise<void>>;
}
