import { useState } from "react";

import type { LocalDay } from "@/shared/lib/dates";

/**
 * Returns every day that `loggedDays` has held since the screen opened, newest first. A day that loses its meals stays
 * and renders nothing, because FlashList can throw when its data shrinks: github.com/Shopify/flash-list/issues/2291
 */
export function useListedDays(loggedDays: LocalDay[]): LocalDay[] {
  const [state, setState] = useState({ loggedDays, listedDays: loggedDays });
  if (state.loggedDays !== loggedDays) {
    setState({ loggedDays, listedDays: [...new Set([...state.listedDays, ...loggedDays])].sort().reverse() });
  }
  return state.listedDays;
}
