import type { ReactNode } from "react";
import { View } from "react-native";

import { defineStyleSheet } from "../theme";

export function Separator(): ReactNode {
  return <View style={useStyleSheet().line} />;
}

const useStyleSheet = defineStyleSheet(colors => ({
  line: { height: 1, backgroundColor: colors.border },
}));
