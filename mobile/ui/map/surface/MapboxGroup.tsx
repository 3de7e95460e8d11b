import {
  CircleLayer,
  FillLayer,
  ImageSource,
  LineLayer,
  RasterLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo, type ElementType, type ReactElement } from 'react';

import type { Group, SceneLayer } from '../../../core/scene/group.ts';

const LAYERS: Record<SceneLayer['type'], ElementType> = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  raster: RasterLayer,
  symbol: SymbolLayer,
};

/** The package takes layout and paint together, in camel case. */
function styleOf({ layout, paint }: SceneLayer): object {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

/** Each render turns the shape into text again, hence `memo`. */
const Source = memo(function Source({ id, source }: Pick<Group, 'id' | 'source'>): ReactElement {
  return source.type === 'image' ? (
    <ImageSource id={id} url={source.url} coordinates={source.coordinates} />
  ) : (
    <ShapeSource id={id} shape={source.data} maxZoomLevel={source.maxzoom} />
  );
});

function Layer({ layer, group }: { layer: SceneLayer; group: Group }): ReactElement {
  const Kind = LAYERS[layer.type];
  return (
    <Kind
      id={layer.id}
      sourceID={group.id}
      belowLayerID={group.below}
      filter={layer.filter}
      minZoomLevel={layer.minzoom}
      style={styleOf(layer)}
    />
  );
}

export const MapboxGroup = memo(function MapboxGroup({ group }: { group: Group }): ReactElement {
  return (
    <>
      <Source id={group.id} source={group.source} />
      {group.layers.map((layer) => (
        <Layer key={layer.id} layer={layer} group={group} />
      ))}
    </>
  );
});
