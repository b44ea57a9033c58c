import { useNavigation, useRoute } from "expo-router";
import { type NavigationAction, StackActions, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";

import { type CloseOptions, useCloseScreen } from "./useCloseScreen";

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Closes the screen without the confirmation, once `options.commit` has stored the changes. */
  commitAndClose: (options: CloseOptions) => void;
}

/** Blocks the header button, Android Back and the iOS swipe while `hasChanges`, until the user confirms. */
export function useDiscardGuard(hasChanges: boolean, onLeave?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const closeScreen = useCloseScreen();
  const isCommitted = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction): void {
    onLeave?.();
    navigation.dispatch(action);
  }

  function requestConfirmation(action: NavigationAction): void {
    // The action can come from a screen above this one, and a covered screen cannot show its dialog.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setPendingAction(action);
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommitted.current) leaveScreen(data.action);
    else requestConfirmation(data.action);
  });

  useEffect(() => {
    if (hasChanges || !onLeave) return undefined;
    return navigation.addListener("beforeRemove", onLeave);
  }, [hasChanges, navigation, onLeave]);

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard() {
      setPendingAction(null);
      if (pendingAction && navigation.isFocused()) leaveScreen(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    commitAndClose: ({ commit, parentRoute }) =>
      closeScreen({
        parentRoute,
        commit() {
          commit?.();
          isCommitted.current = true;
        },
      }),
  };
}
