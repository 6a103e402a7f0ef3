import { Image } from 'expo-image';

export function prefetchImages(urls: string[]): Promise<boolean> {
  return Image.prefetch(urls, 'disk');
}
