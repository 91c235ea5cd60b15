import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactNode } from "react";

/** Sets a pushed screen's title, and the buttons to the right of it. */
export function useHeader(title: string, right?: ReactNode) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: () => right });
  }, [navigation, title, right]);
}
