/** Runs a `task` whose failure loses no saved data, and so must not fail the operation that it follows. */
export function runBestEffort(task: () => void): void {
  try {
    task();
  } catch {
    // Readers tolerate the state that a failed task leaves behind.
  }
}
