import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { pointFromParams } from '../core/places/placeForm.ts';
import { PlaceEditor } from '../ui/places/PlaceEditor.tsx';

export default function PlaceRoute(): ReactElement {
  const { id, lat, lon } = useLocalSearchParams<{ id?: string; lat?: string; lon?: string }>();
  return <PlaceEditor id={id} start={pointFromParams(lat, lon)} />;
}
