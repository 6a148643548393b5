import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import axios from 'axios';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@domain/time';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Returns the style at `url`, or null until it has loaded. Given the URL itself, MapLibre would
 * draw no source at all while the style is unreachable or invalid.
 */
export function useRemoteStyle(url: string | undefined): null | StyleSpecification {
  const [loaded, setLoaded] = useState<{ style: StyleSpecification; url: string }>();
  const style = loaded !== undefined && loaded.url === url ? loaded.style : null;

  useEffect(() => {
    if (url === undefined || style !== null) {
      return;
    }
    const controller = new AbortController();
    const loadStyle = async (): Promise<void> => {
      try {
        setLoaded({ style: await fetchStyle(url, controller.signal), url });
      } catch (error) {
        if (!controller.signal.aborted) {
          console.warn('Could not load the style at MAP_STYLE_URL', error);
        }
      }
    };
    void loadStyle();
    const retryTimer = setInterval(() => void loadStyle(), RETRY_INTERVAL_MS);
    return () => {
      clearInterval(retryTimer);
      controller.abort();
    };
  }, [style, url]);

  return style;
}

async function fetchStyle(url: string, signal: AbortSignal): Promise<StyleSpecification> {
  const { data } = await axios.get<StyleSpecification>(url, { signal, timeout: RETRY_INTERVAL_MS });
  const validationError = validateStyleMin(data).find(({ severity }) => severity !== 'warning');
  if (validationError !== undefined) {
    throw new TypeError(`Invalid map style: ${validationError.message}`);
  }
  return data;
}
