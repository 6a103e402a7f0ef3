import type { SharedFile } from '@/models/dependencies';

/** Stands in for the share sheet with a browser download. */
export async function saveFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
