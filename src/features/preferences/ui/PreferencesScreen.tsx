import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFoodCatalog } from "@/entities/food";
import { PageScreen, Section } from "@/shared/ui";

import { LanguageSelector } from "./LanguageSelector";
import { LinkGroup } from "./LinkGroup";

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const catalog = useFoodCatalog();
  const customFoodCount = useMemo(() => catalog.listCustomFoods().customFoods.length, [catalog]);

  return (
    <PageScreen title={t("settings.title")}>
      <Section icon="language" title={t("settings.language")}>
        <LanguageSelector />
      </Section>
      <Section icon="restaurant-outline" title={t("meal.foods")}>
        <LinkGroup
          links={[
            {
              href: "/custom-foods",
              icon: "bookmark-outline",
              title: t("customFoods.title"),
              description: t("search.itemCount", { count: customFoodCount }),
            },
          ]}
        />
      </Section>
      <Section icon="information-circle-outline" title={t("settings.information")}>
        <LinkGroup
          links={[
            {
              href: "/estimates",
              icon: "calculator-outline",
              title: t("estimates.title"),
              description: t("estimates.description"),
            },
            {
              href: "/disclaimer",
              icon: "document-text-outline",
              title: t("disclaimer.title"),
              description: t("disclaimer.information.title"),
            },
            { href: "/about", icon: "heart-outline", title: t("about.title"), description: t("about.description") },
          ]}
        />
      </Section>
      <Section icon="phone-portrait-outline" title={t("settings.yourData")}>
        <LinkGroup
          links={[
            {
              href: "/delete-data",
              icon: "trash-outline",
              title: t("deleteData.title"),
              description: t("deleteData.description"),
              isDestructive: true,
            },
          ]}
        />
      </Section>
    </PageScreen>
  );
}
