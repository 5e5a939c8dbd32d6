// Safari reads the address only once the user has allowed the download.
const TIME_TO_READ = 10 * 60_000;

const addresses = new Set<string>();

function revoke(address: string): void {
  URL.revokeObjectURL(address);
  addresses.delete(address);
}

export async function saveFile(
  name: string,
  content: string | Uint8Array,
  mimeType: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  addresses.add(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => revoke(href), TIME_TO_READ);
}

export async function deleteTemporaryFiles(): Promise<void> {
  addresses.forEach(revoke);
}
