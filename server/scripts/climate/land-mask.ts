import { readFile } from 'node:fs/promises';
import { geoEquirectangular, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import sharp from 'sharp';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import {
  CELLS_PER_DEGREE,
  COLUMN_COUNT,
  ROW_COUNT,
  type Coordinates,
} from '../../src/weather/climate-grid.js';

// Cells this close to a coastline or a land point count as land, which absorbs errors in either.
const MARGIN_CELLS = 0.5;

type LandTopology = Topology<{ land: GeometryCollection }>;

export interface LandSources {
  /** Natural Earth 1:50m land. The 1:10m file has inverted rings that would fill the ocean. */
  polygonsPath: string;
  /** Natural Earth 1:10m land, whose outlines add the small islands. */
  coastlinesPath: string;
  /** Towns and weather stations, which add islands that both files omit. */
  landPoints: Coordinates[];
}

async function readTopology(path: string): Promise<LandTopology> {
  return JSON.parse(await readFile(path, 'utf8')) as LandTopology;
}

/** Leaves out Null Island, a fictitious speck that Natural Earth places at 0° N, 0° E. */
function extractCoastlines(topology: LandTopology): GeoPermissibleObjects {
  const coordinates = mesh(topology).coordinates.filter(
    ([firstPoint]) => Math.hypot(...firstPoint) > 1,
  );
  return { type: 'MultiLineString', coordinates };
}

/** Returns one byte for each grid cell: 1 for land, 0 for sea. */
export async function renderLandMask(sources: LandSources): Promise<Uint8Array> {
  const polygons = await readTopology(sources.polygonsPath);
  const coastlines = await readTopology(sources.coastlinesPath);
  const projection = geoEquirectangular()
    .scale((CELLS_PER_DEGREE * 180) / Math.PI)
    .translate([COLUMN_COUNT / 2, ROW_COUNT / 2]);
  const formatPath = geoPath(projection).pointRadius(MARGIN_CELLS);
  const points = sources.landPoints.map(({ lon, lat }) => [lon, lat]);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT}" height="${ROW_COUNT}">
    <path d="${formatPath(feature(polygons, polygons.objects.land)) ?? ''}"/>
    <path d="${formatPath({ type: 'MultiPoint', coordinates: points }) ?? ''}"/>
    <path d="${formatPath(extractCoastlines(coastlines)) ?? ''}" fill="none" stroke="black"
      stroke-width="${2 * MARGIN_CELLS}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  const opacities = await sharp(Buffer.from(svg), { unlimited: true })
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return Uint8Array.from(opacities, (opacity) => (opacity > 0 ? 1 : 0));
}
