import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius } from "../theme";

export function AppLogo(): ReactNode {
  return <Image alt="" source={require("../../../../assets/images/icon.png")} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 80, height: 80, borderRadius: radius.xl },
});
