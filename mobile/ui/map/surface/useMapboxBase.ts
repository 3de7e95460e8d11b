import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../../../core/scene/base/bundledStyle.ts';
import {
  fetchWeatherBelow,
  MAPBOX_FONT,
  MAPBOX_GLYPHS,
  MAPBOX_STYLE,
} from '../../../core/scene/base/mapboxStyle.ts';
import type { MapTheme } from '../../../core/scene/group.ts';
import { useLanguage } from '../../../state/device/language.ts';
import { useOnline } from '../../../state/platform/connection.ts';
import { useInSight } from '../../../state/platform/inSight.ts';
import { useScheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';

/** Android reports no error for a style that fails, so one that takes longer counts as failed. */
const STYLE_TIMEOUT_MS = 6000;

interface Base {
  /** Changes with the style, so that the scene is mounted afresh on each. */
  key: string;
  theme: MapTheme;
  style: { styleURL: string; localizeLabels: { locale: string } } | { styleJSON: string };
}

/** Android throws if a map, or the telemetry call, comes before the token. */
export function useMapboxStarted(token: string): boolean {
  return useQuery({
    queryKey: ['mapbox', 'started'],
    async queryFn() {
      await setAccessToken(token);
      setTelemetryEnabled(false);
      return true;
    },
    networkMode: 'always',
    staleTime: Infinity,
  }).isSuccess;
}

interface BaseChoice {
  base: Base;
  /** Mapbox's style is on its way, and until it comes the map draws nothing. */
  styleLoading: boolean;
  onStyleLoaded: () => void;
  onStyleFailed: () => void;
}

/** Mapbox's style once it is known to load, and otherwise the bundled map. */
export function useMapboxBase(token: string, started: boolean): BaseChoice {
  const scheme = useScheme();
  const language = useLanguage();
  const online = useOnline();
  const [failedWhile, setFailedWhile] = useState<{ online: boolean } | null>(null);
  const { data: mapboxBelow } = useQuery({
    queryKey: ['mapbox', MAPBOX_STYLE[scheme]],
    queryFn: () => fetchWeatherBelow(MAPBOX_STYLE[scheme], token),
    meta: { keep: true },
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  // A style that failed offline gets another try once there is a network.
  const below = failedWhile && (failedWhile.online || !online) ? undefined : mapboxBelow;

  const base = useMemo((): Base => {
    const { ground, marks } = MAP_COLOURS[scheme];
    return {
      key: `${scheme}-${language}-${below}`,
      theme: { ...marks, font: MAPBOX_FONT, weatherBelow: below ?? BUNDLED_WEATHER_BELOW },
      style: below
        ? {
            styleURL: `mapbox://styles/${MAPBOX_STYLE[scheme]}`,
            localizeLabels: { locale: language },
          }
        : {
            styleJSON: JSON.stringify({
              ...bundledStyle(ground, MAPBOX_FONT, language),
              glyphs: MAPBOX_GLYPHS,
            }),
          },
    };
  }, [scheme, language, below]);

  const [loaded, setLoaded] = useState<Base | null>(null);
  const styleLoading = started && !!below && loaded !== base;
  // A map that is out of sight may put off loading, which is no fault.
  const inSight = useInSight();
  useEffect(() => {
    if (!styleLoading || !inSight) return;
    const timer = setTimeout(() => setFailedWhile({ online }), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [styleLoading, base, inSight, online]);

  return {
    base,
    styleLoading,
    onStyleLoaded: () => setLoaded(base),
    // Once the style has loaded, an error is a single tile's.
    onStyleFailed: () => styleLoading && setFailedWhile({ online }),
  };
}
