import { useNavigation } from "@react-navigation/native";
import { useAccount } from "../../client-context";
import { useOpenUrl } from "../../ui";

/** Opens the store's page for the subscription. The test store's is a screen of the app. */
export function useOpenStore(): () => void {
  const { gate } = useAccount();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return () => (gate.testStore ? navigation.navigate("TestStore") : openUrl(gate.manageUrl()));
}
