import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "@/shared/lib/i18n";
import type { AdBanner } from "@/shared/services";
import { AppText, Card, Icon, radius, spacing } from "@/shared/ui";

const TEXT = {
  en: { title: "Advertisement", body: "A small banner keeps Evenbowl free" },
  ko: { title: "광고", body: "작은 배너 덕분에 고른한끼는 무료예요" },
};

/** Like a real banner, it has a fixed height and does not scale with the text size. */
function PlaceholderAd(): ReactNode {
  const { title, body } = TEXT[useLanguage()];
  return (
    <Card style={styles.banner}>
      <Icon name="megaphone-outline" color="secondaryText" />
      <View>
        <AppText size="caption" weight="semibold" allowFontScaling={false}>
          {title}
        </AppText>
        <AppText size="caption" color="secondaryText" allowFontScaling={false}>
          {body}
        </AppText>
      </View>
    </Card>
  );
}

export const placeholderAdBanner: AdBanner = { render: () => <PlaceholderAd /> };

/** Simulates a vendor that is offline, slow or has no ad to serve. */
export const emptyAdBanner: AdBanner = { render: () => null };

const styles = StyleSheet.create({
  banner: {
    height: 50,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
