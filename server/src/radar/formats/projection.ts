import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';

export type GeoKeys = Parameters<typeof toProj4>[0];

const USER_DEFINED = 32767;
const ANGLE_NAME = /^\+(lat_\w+|lon_\w+|lonc|alpha|gamma)$/;
const NUMBER_NAME = /^\+(x_0|y_0|k|k_0|a|b|R|rf|zone|to_meter)$/;
/** PROJ's forms: 44.65, 44.65N, 44d39'16.9"N and 0.78r. */
const ANGLE =
  /^([+-]?)(\d*\.?\d+(?:e[+-]?\d+(?=$))?)\.?(?:(r)|[d°](?:([\d.]+)'?(?:([\d.]+)"?)?)?)?([NSEW]?)$/i;

/** The system that a GeoTIFF's keys describe, in metres or degrees, and how many make its own unit. */
export function systemOf(keys: GeoKeys): { projection: string; unit: number } {
  // Radar-DPC's grid is in metres, yet names only EPSG:4326 beside its own projection.
  const projected = keys.ProjCoordTransGeoKey ?? keys.ProjectionGeoKey;
  const code = keys.ProjectedCSTypeGeoKey ?? (projected && USER_DEFINED);
  if (!code && !keys.GeographicTypeGeoKey) throw new Error('it names no projection');
  // An EPSG code says everything, and the library would let other keys overrule it.
  const {
    proj4: projection,
    conversionParameters,
    errors,
    isGCS,
  } = toProj4(
    code && code !== USER_DEFINED
      ? { ProjectedCSTypeGeoKey: code, ProjLinearUnitsGeoKey: keys.ProjLinearUnitsGeoKey }
      : { ...keys, ProjectedCSTypeGeoKey: code },
  );
  const fault = Object.entries(errors).find(([name]) => name !== 'bothGCSAndPCSAreSet');
  if (fault || (code && isGCS))
    throw new Error(`its projection is unknown (${fault?.[1] ?? code})`);
  // A GeoTIFF's x is east, whatever order the EPSG gives the axes.
  return { projection: projection.replace(/ \+axis=\w+/, ''), unit: conversionParameters.x };
}

function degreesOf(text: string): number {
  const [, sign, whole, radians, minutes = 0, seconds = 0, compass] = ANGLE.exec(text) ?? [];
  const size = Number(whole) * (radians ? 180 / Math.PI : 1) + +minutes / 60 + +seconds / 3600;
  return (sign === '-') !== /[SW]/i.test(compass ?? '') ? -size : size;
}

function plainTerm(term: string): string {
  const [name = '', value = ''] = term.split('=');
  const code = name === '+init' && /^epsg:(\d+)$/i.exec(value)?.[1];
  if (code) {
    const geographic = Number(code) >= 4000 && Number(code) < 5000;
    return systemOf({ [geographic ? 'GeographicTypeGeoKey' : 'ProjectedCSTypeGeoKey']: +code })
      .projection;
  }
  if (name === '+proj' && /^(latlong?|lonlat|longlat)$/.test(value)) return '+proj=longlat';
  if (!ANGLE_NAME.test(name) && !NUMBER_NAME.test(name)) return term;
  const number = ANGLE_NAME.test(name) ? degreesOf(value) : Number(value || NaN);
  if (!Number.isFinite(number))
    throw new Error(`its projection has an unreadable ${term.slice(0, 40)}`);
  return `${name}=${number}`;
}

/** A PROJ string in the few forms that proj4js knows: it silently reads any other number as 0. */
export function plainProjection(projdef: string): string {
  return projdef
    .trim()
    .replace(/\s*=\s*/g, '=')
    .replace(/^(?=epsg:)/i, '+init=')
    .split(/\s+/)
    .map((term) => plainTerm(term.replace(/^\+?/, '+')))
    .join(' ');
}

/** From longitude and latitude to the projection's own coordinates. */
export function projector(projection: string): (lon: number, lat: number) => [number, number] {
  try {
    const { forward } = proj4('WGS84', projection);
    return (lon, lat) => forward<[number, number]>([lon, lat]) ?? [NaN, NaN];
  } catch (cause) {
    throw new Error(`its projection is unknown (${projection.slice(0, 60)})`, { cause });
  }
}
