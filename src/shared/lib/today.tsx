import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { createRequiredContext } from "./createRequiredContext";
import { getLocalDay, type LocalDay } from "./dates";

const [TodayContext, useToday] = createRequiredContext<LocalDay>("TodayContext");

export { useToday };

/** Provides the current local day, which rolls over at midnight and when the app resumes. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const [checkedAt, setCheckedAt] = useState(() => new Date());

  useEffect(() => {
    const checkClock = (): void => setCheckedAt(new Date());
    const midnightTimeout = setTimeout(checkClock, startOfTomorrow().getTime() - Date.now());
    const subscription = AppState.addEventListener("change", checkClock);
    return () => {
      clearTimeout(midnightTimeout);
      subscription.remove();
    };
  }, [checkedAt]);

  return <TodayContext value={getLocalDay(checkedAt)}>{children}</TodayContext>;
}
