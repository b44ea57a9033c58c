import { Image } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useServices } from "@/shared/services";
import { AppText, defineStyleSheet, Icon, spacing } from "@/shared/ui";

interface MealPhotoProps {
  photoUri: string;
  /** "thumbnail" and "cover" crop the photo to the frame. */
  variant: "thumbnail" | "cover" | "uncropped";
  style: StyleProp<ViewStyle>;
}

/** Shows a stored photo, or a placeholder when its file is missing or cannot be decoded. */
export function MealPhoto({ photoUri, variant, style }: MealPhotoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { photoStorage } = useServices();
  const uri = useMemo(() => photoStorage.resolveUri(photoUri), [photoStorage, photoUri]);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null || uri === failedUri) {
    return (
      <View accessible role="img" aria-label={t("photo.missing")} style={[styles.placeholder, style]}>
        <Icon name="image-outline" size={variant === "thumbnail" ? 24 : 40} color="secondaryText" />
        {variant !== "thumbnail" && (
          <AppText size="label" color="secondaryText" align="center">
            {t("photo.missing")}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        accessibilityLabel={t("photo.label")}
        source={{ uri }}
        // The default disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        recyclingKey={photoUri}
        contentFit={variant === "uncropped" ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri)}
      />
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  frame: { overflow: "hidden" },
  placeholder: { alignItems: "center", justifyContent: "center", gap: spacing.sm, backgroundColor: colors.surface },
}));
