import { useState } from 'react';
import { Platform } from 'react-native';

interface MercatorProjection {
  projection: 'mercator' | undefined;
  handleStyleLoad: () => void;
}

/**
 * A style loads with its own projection, the globe. Android then applies the `projection` prop
 * again, but iOS does so only on a prop change, so there it stays unset until `styleUrl` has loaded.
 */
export function useMercatorProjection(styleUrl: string): MercatorProjection {
  const [style, setStyle] = useState({ url: styleUrl, isLoaded: false });
  if (style.url !== styleUrl) setStyle({ url: styleUrl, isLoaded: false });

  return {
    projection: style.isLoaded || Platform.OS !== 'ios' ? 'mercator' : undefined,
    handleStyleLoad: () => setStyle({ url: styleUrl, isLoaded: true }),
  };
}
