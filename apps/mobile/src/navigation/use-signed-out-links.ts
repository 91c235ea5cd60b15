import { getStateFromPath, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { incomingLink } from "./incoming-link";
import { pathsOf, PREFIXES } from "./registry";

function routeOf(link: string | null) {
  const prefix = PREFIXES.find((each) => link?.startsWith(each));
  if (!link || !prefix) return undefined;
  const screens = pathsOf("signedOutScreens");
  return getStateFromPath(link.slice(prefix.length), { screens })?.routes[0];
}

/**
 * Opens the signed-out screens that have a path. The container's own linking stays off, since it
 * would write each screen's parameters, a password among them, into the address bar.
 */
export function useSignedOutLinks(isSignedOut: boolean) {
  const ref = useNavigationContainerRef();
  const [first] = useState(() => isSignedOut && routeOf(incomingLink()));

  useEffect(() => {
    if (!isSignedOut) return;
    const listener = Linking.addEventListener("url", ({ url }) => {
      const route = routeOf(url);
      if (route) ref.reset({ routes: [{ name: "Welcome" }, route] });
    });
    return () => listener.remove();
  }, [isSignedOut, ref]);

  return { ref, initialState: first ? { routes: [{ name: "Welcome" }, first] } : undefined };
}
