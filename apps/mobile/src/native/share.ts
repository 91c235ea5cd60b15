import { Share } from "react-native";

export { setStringAsync as copyText } from "expo-clipboard";

export const hasShareSheet = (): boolean => true;

/** The address goes inside the message, since Android ignores `url`. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share({ message: `${text}\n${url}` });
}
