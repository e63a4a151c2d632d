// Safari reads the object URL after the click returns.
const REVOKE_DELAY_MS = 60_000;

/** Hand `content` to the browser as a download. */
export function saveFile(content: ArrayBuffer, fileName: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
