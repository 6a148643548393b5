import { useEffect, useRef, useState } from 'react';

import { appStateLifecycle } from '../../shared/lifecycle';
import { createPlainStyle, getStyleUrl, type MapStyleOptions } from '../../shared/mapStyle';

interface MapboxStyleProps {
  onDidFinishLoadingStyle: () => void;
  onMapLoadingError: () => void;
  styleJSON?: string;
  styleURL?: string;
}

/**
 * Mapbox draws no layer without a style. One that is neither cached nor reachable is replaced by
 * a plain background, and requested again when the app next returns to the foreground.
 */
export function useMapboxStyle(options: MapStyleOptions): MapboxStyleProps {
  const styleUrl = getStyleUrl(options);
  const loadedUrlRef = useRef<string>(null);
  const [failedUrl, setFailedUrl] = useState<null | string>(null);
  const hasFailed = failedUrl === styleUrl;

  useEffect(
    () =>
      appStateLifecycle.watchForeground((isForeground) => {
        if (isForeground) {
          setFailedUrl(null);
        }
      }),
    [],
  );

  return {
    onDidFinishLoadingStyle: () => {
      loadedUrlRef.current = hasFailed ? null : styleUrl;
    },
    onMapLoadingError: () => {
      // Once the style has loaded, an error concerns only a tile or a glyph.
      if (loadedUrlRef.current !== styleUrl) {
        setFailedUrl(styleUrl);
      }
    },
    ...(hasFailed
      ? { styleJSON: JSON.stringify(createPlainStyle(options.colorScheme)) }
      : { styleURL: styleUrl }),
  };
}
