export { setStringAsync as copyText } from "expo-clipboard";

/** Most desktop browsers have none. */
export const hasShareSheet = (): boolean => "share" in navigator;

export async function shareLink(text: string, url: string): Promise<void> {
  await navigator.share({ text, url }).catch((error: DOMException) => {
    // The user closed the sheet.
    if (error.name !== "AbortError") throw error;
  });
}
