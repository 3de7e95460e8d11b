import type { AddLayerObject, GeoJSONSource, Map as MapLibre } from 'maplibre-gl';

import type { Group, Scene } from '../../../core/scene/group.ts';

function update(map: MapLibre, group: Group, before: Group): void {
  if (group.source !== before.source && group.source.type === 'geojson') {
    void map.getSource<GeoJSONSource>(group.id)!.setData(group.source.data);
  }
  // MapLibre skips a value that has not changed.
  for (const { id, paint = {} } of group.layers)
    for (const [name, value] of Object.entries(paint))
      map.setPaintProperty(id, name as never, value as never);
}

/** Takes a MapLibre map from one scene to the next, touching only the groups that differ. */
export function applyScene(map: MapLibre, scene: Scene, drawn: Scene): void {
  const left = new Map(drawn.map((group) => [group.id, group]));
  for (const group of scene) {
    const before = left.get(group.id);
    left.delete(group.id);
    if (!before) {
      map.addSource(group.id, group.source);
      for (const layer of group.layers)
        map.addLayer({ ...layer, source: group.id } as AddLayerObject, group.below);
    } else if (before !== group) {
      update(map, group, before);
    }
  }
  for (const group of left.values()) {
    for (const layer of group.layers) map.removeLayer(layer.id);
    map.removeSource(group.id);
  }
}
