import type { Coordinates } from '@fach/domain/localities/locality-schemas';
import { MIN_KM_PER_DEGREE } from '../localities/locality-distance.ts';

/** Each size is a grid of its own, so that a circle of any radius overlaps at most nine cells of one of them. */
const CELL_SIZES_KM = [200, 100, 50, 25, 12.5] as const;

export interface Circle extends Coordinates {
  radiusKm: number;
}

/** Lists the indexes of the columns or rows within `radiusKm` of `centerKm`. */
function listCellIndexes(centerKm: number, radiusKm: number, sizeKm: number): number[] {
  const firstIndex = Math.floor((centerKm - radiusKm) / sizeKm);
  const lastIndex = Math.floor((centerKm + radiusKm) / sizeKm);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_value, offset) => firstIndex + offset);
}

function listCellsOfGrid({ latitude, longitude, radiusKm }: Circle, sizeKm: number): string[] {
  const columns = listCellIndexes(longitude * MIN_KM_PER_DEGREE.longitude, radiusKm, sizeKm);
  const rows = listCellIndexes(latitude * MIN_KM_PER_DEGREE.latitude, radiusKm, sizeKm);
  return columns.flatMap((column) => rows.map((row) => `${sizeKm}:${column}:${row}`));
}

/** Lists the cell of each grid that contains `position`. */
export function listContainingCells(position: Coordinates): string[] {
  return CELL_SIZES_KM.flatMap((sizeKm) => listCellsOfGrid({ ...position, radiusKm: 0 }, sizeKm));
}

/** Lists cells of one grid that together contain `circle`. */
export function listOverlappingCells(circle: Circle): string[] {
  return listCellsOfGrid(circle, CELL_SIZES_KM.findLast((sizeKm) => sizeKm >= circle.radiusKm) ?? CELL_SIZES_KM[0]);
}

/** Most searches are for one trade nearby. A lexeme for both has far fewer index entries than either has alone. */
export function toTradeCells(trade: string, cells: string[]): string[] {
  return cells.map((cell) => `${trade}:${cell}`);
}
