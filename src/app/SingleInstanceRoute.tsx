import { useNavigation, useRoute } from "expo-router";
import { StackActions } from "expo-router/react-navigation";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

/** Wraps a route that can be in the stack only once. A second instance returns to the first. */
export function SingleInstanceRoute({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const [popCount] = useState(() => {
    const routes = navigation.getState()?.routes ?? [];
    return routes.findIndex(route => route.key === key) - routes.findIndex(route => route.name === name);
  });

  useEffect(() => {
    if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  }, [navigation, popCount]);

  return popCount > 0 ? null : children;
}
