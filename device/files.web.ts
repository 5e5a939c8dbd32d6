import type { OutgoingFile } from './files';

// Safari reads the address only once the user has allowed the download.
const TIME_TO_READ = 10 * 60_000;

const addresses = new Set<string>();

function revoke(address: string): void {
  URL.revokeObjectURL(address);
  addresses.delete(address);
}

/** A page is not told whether a download was kept. */
export async function saveFiles(...files: OutgoingFile[]): Promise<boolean> {
  for (const { name, content, mimeType } of files) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    addresses.add(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => revoke(href), TIME_TO_READ);
  }
  return true;
}

export async function deleteTemporaryFiles(): Promise<void> {
  addresses.forEach(revoke);
}
