import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { DeleteMealButton, type MealDraft } from "@/entities/meal";
import {
  Card,
  DiscardDialog,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollContent,
  Section,
  spacing,
  useScaledViewport,
} from "@/shared/ui";

import { useEditorGuard } from "../model/useEditorGuard";
import { useMealForm } from "../model/useMealForm";
import { usePhotoSources } from "../model/usePhotoSources";
import { DateTimeField } from "./DateTimeField";
import { DraftItems } from "./DraftItems";
import { DraftSummary } from "./DraftSummary";
import { MealTypeField } from "./MealTypeField";
import { NoteField } from "./NoteField";
import { PhotoField } from "./PhotoField";
import { RecentFoods } from "./RecentFoods";
import { SaveMealButton } from "./SaveMealButton";

interface MealEditorProps {
  initialDraft: MealDraft;
  mode: "new" | "edit";
  /** Given only when `initialDraft` is a restored snapshot. */
  onStartOver?: () => void;
}

export function MealEditor({ initialDraft, mode, onStartOver }: MealEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useMealForm(initialDraft, mode);
  const photoSources = usePhotoSources();
  const isPhotoPending = photoSources.isPending;
  const guard = useEditorGuard(form, initialDraft, { isRestored: onStartOver !== undefined, isPhotoPending });

  const { isShort, canPinSummary } = useScaledViewport();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <Screen>
      <ScreenHeader exit="close" title={t(`editor.${mode}Title`)} />
      <ScrollContent>
        {onStartOver && (
          <Notice message={t("editor.restored")} action={{ label: t("editor.startOver"), onPress: onStartOver }} />
        )}
        <View style={styles.typeAndTime}>
          <MealTypeField form={form} />
          <DateTimeField form={form} savedEatenAt={mode === "edit" ? initialDraft.eatenAt : undefined} />
        </View>
        <DraftItems />
        {!canPinSummary && (
          <Card>
            <DraftSummary hasScale />
          </Card>
        )}
        <RecentFoods />
        <Section icon="camera-outline" title={t("editor.photoAndNote")}>
          <PhotoField sources={photoSources} />
          <NoteField form={form} />
        </Section>
        {mode === "edit" && <DeleteMealButton mealId={initialDraft.mealId} closeScreen={guard.commitAndClose} />}
      </ScrollContent>
      <ScreenFooter>
        {canPinSummary && !isKeyboardVisible && <DraftSummary hasScale={!isShort} />}
        <SaveMealButton form={form} isPhotoPending={isPhotoPending} closeScreen={guard.commitAndClose} />
      </ScreenFooter>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  typeAndTime: { gap: spacing.sm },
});
