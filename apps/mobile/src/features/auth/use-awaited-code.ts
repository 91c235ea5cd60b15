import { useNavigation } from "@react-navigation/native";
import {
  type AwaitedCode,
  eraseAwaitedCode,
  readAwaitedCode,
  writeAwaitedCode,
} from "@rtgo/client";
import { useEffect } from "react";
import { useServices } from "../../client-context";

/** Remembers that a code is on its way to `email`, until the user goes back or is signed in. */
export function useAwaitedCode(purpose: AwaitedCode["purpose"], email: string | null) {
  const { client, crashReporter } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    const { storage } = client.device;
    const erase = () => void eraseAwaitedCode(storage).catch(crashReporter.report);
    if (!email) return erase();
    writeAwaitedCode(storage, { purpose, email }).catch(crashReporter.report);
    const stopListening = navigation.addListener("beforeRemove", erase);
    return () => {
      stopListening();
      if (client.session.getState().account) erase();
    };
  }, [client, crashReporter, navigation, purpose, email]);
}

/** Opens the code screen again if the app was closed on it. */
export function useReturnToCode() {
  const { client, crashReporter } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    async function returnToCode() {
      const awaited = await readAwaitedCode(client.device.storage);
      if (!awaited) return;
      const { purpose, email } = awaited;
      if (purpose === "signUp") navigation.navigate("Code", { email });
      else navigation.navigate("ResetPassword", { email, step: "code" });
    }
    returnToCode().catch(crashReporter.report);
  }, [client, crashReporter, navigation]);
}
