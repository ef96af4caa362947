/** Whether the text reached the clipboard. In a browser expo-clipboard reports failure as success. */
export async function copyText(text: string) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}
