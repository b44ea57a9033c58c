import { useNavigation } from "expo-router";
import { StackActions } from "expo-router/react-navigation";

export interface CloseOptions {
  /** Runs first. If it throws, the screen stays open. */
  commit?: () => void;
  /** The route name of a screen that closes too when it is directly below this one. */
  parentRoute?: "food-search" | "meal/[id]";
}

/** Returns a function that closes the current screen. Once it has, further calls, as from a double tap, do nothing. */
export function useCloseScreen(): (options?: CloseOptions) => void {
  const navigation = useNavigation();

  return ({ commit, parentRoute } = {}) => {
    if (!navigation.isFocused()) return;
    commit?.();
    const previousRoute = navigation.getState()?.routes.at(-2);
    navigation.dispatch(StackActions.pop(parentRoute && previousRoute?.name === parentRoute ? 2 : 1));
  };
}
