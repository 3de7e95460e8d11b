import { haversineKm } from '@storm-alert/domain';

import { higher, type Field } from '../field.ts';
import type { OdimNode } from './odimFile.ts';
import { checkLength, reflectivityLayers, type OdimLayer } from './odimLayers.ts';
import { placementOf, resample, type RasterLayout } from './placement.ts';
import { plainProjection, projector } from './projection.ts';

/** Each corner's share of the width and of the height, from the upper left. */
const CORNERS = { UL: [0, 0], UR: [1, 0], LL: [0, 1], LR: [1, 1] } as const;
/** Writers round their corners, and some give the centres of the corner pixels. */
const CORNER_SLACK = { km: 2, pixels: 1 };

/** Each corner that is given says where the upper left one is, and they must agree. */
function layoutOf(layer: OdimLayer): RasterLayout {
  const { node, rows: height, columns: width } = layer;
  checkLength(layer, 'xsize', width);
  checkLength(layer, 'ysize', height);
  const projdef = node.text('where/projdef');
  if (!projdef) throw new Error('it lacks where/projdef');
  const projection = plainProjection(projdef);
  const project = projector(projection);
  const [pixelWidth, pixelHeight] = [node.number('where/xscale'), node.number('where/yscale')];
  if (!(pixelWidth > 0 && pixelHeight > 0))
    throw new Error('its where/xscale or yscale is not above 0');

  const corners = Object.entries(CORNERS)
    .filter(([name]) => node.text(`where/${name}_lon`))
    .map(([name, [across, down]]) => {
      const [lon, lat] = [node.number(`where/${name}_lon`), node.number(`where/${name}_lat`)];
      const [x, y] = project(lon, lat);
      const [northX, northY] = project(lon, lat + 0.01);
      const unitsPerKm =
        Math.hypot(northX - x, northY - y) / haversineKm({ lon, lat }, { lon, lat: lat + 0.01 });
      return {
        left: x - across * width * pixelWidth,
        top: y + down * height * pixelHeight,
        unitsPerKm,
      };
    });
  if (corners.length === 0) throw new Error('it gives no corner, such as where/UL_lon');
  const [left, top] = (['left', 'top'] as const).map(
    (side) => corners.reduce((sum, corner) => sum + corner[side], 0) / corners.length,
  ) as [number, number];
  for (const corner of corners) {
    const off = Math.hypot(corner.left - left, corner.top - top);
    const slack = Math.max(
      CORNER_SLACK.km * corner.unitsPerKm,
      CORNER_SLACK.pixels * Math.max(pixelWidth, pixelHeight),
    );
    if (!(off <= slack))
      throw new Error('its corners do not agree with its size, scale and projection');
  }
  return { projection, left, top, pixelWidth, pixelHeight, width, height };
}

function fieldOf(layer: OdimLayer): Field {
  const placement = placementOf(layoutOf(layer));
  const { top, bottom, left, right } = placement.window;
  return resample(placement, layer.read([top, bottom], [left, right]), layer.codeOf);
}

/** The strongest echo of all its layers, which may be maps at several heights. */
export function readComposite(root: OdimNode): Field {
  // A composite's grid takes in ground that no radar reaches.
  const layers = reflectivityLayers(root);
  const endOf = ({ node }: OdimLayer): string =>
    `${node.text('what/enddate')} ${node.text('what/endtime')}`;
  const [first, ...others] = layers.filter((layer) => endOf(layer) === endOf(layers[0]!));
  return others.reduce(
    (field, layer) => fieldOf(layer).map((code, i) => higher(code, field[i]!)),
    fieldOf(first!),
  );
}
