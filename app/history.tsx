import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { HistoryScreen } from "@/features/meal-history";

export default function HistoryRoute(): ReactNode {
  const { day } = useLocalSearchParams();
  return <HistoryScreen initialDay={z.iso.date().safeParse(day).data} />;
}
