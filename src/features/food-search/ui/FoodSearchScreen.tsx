import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { type ItemValues, useItemText, usePutItem } from "@/entities/meal";
import { truncateName } from "@/shared/lib/text";
import {
  Icon,
  IconButton,
  InputBox,
  playSelectionHaptic,
  Screen,
  ScreenHeader,
  spacing,
  useShowToast,
  useSingleTap,
} from "@/shared/ui";

import { FoodList } from "./FoodList";
import { SearchFooter } from "./SearchFooter";

export function FoodSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatItemName, formatServing } = useItemText();
  const showToast = useShowToast();
  const putItem = usePutItem();
  const input = useRef<TextInput>(null);
  const [query, setQuery] = useState("");

  function clearQuery(): void {
    setQuery("");
    input.current?.focus();
  }

  const handleAdd = useSingleTap((item: ItemValues) => {
    if (!putItem(item)) return;
    playSelectionHaptic();
    showToast(t("search.added", { name: `${truncateName(formatItemName(item))} (${formatServing(item)})` }));
    if (query !== "") clearQuery();
  });

  return (
    <Screen>
      <ScreenHeader title={t("search.title")} />
      <InputBox
        ref={input}
        autoFocus
        role="searchbox"
        label={t("search.inputLabel")}
        placeholder={t("search.placeholder")}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" color="secondaryText" />}
        trailing={
          query !== "" && (
            <IconButton
              icon="close-circle"
              size={20}
              color="secondaryText"
              label={t("search.clear")}
              onPress={clearQuery}
            />
          )
        }
        boxStyle={styles.searchBox}
        onChangeText={setQuery}
      />
      <FoodList query={query.trim()} onAdd={handleAdd} />
      <SearchFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { marginHorizontal: spacing.lg, marginVertical: spacing.xs, paddingRight: 0 },
});
