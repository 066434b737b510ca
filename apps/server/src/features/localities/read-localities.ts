import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Coordinates, Locality } from '@fach/domain/localities/locality-schemas';

export interface LocalityRecord extends Locality, Coordinates {
  population: number;
  /** The locality's names in other languages. */
  exonyms: string[];
}

function parseLine(line: string): LocalityRecord {
  const [id, region = '', latitude, longitude, population, name = '', ...exonyms] = line.split('\t');
  return {
    id: Number(id),
    region,
    latitude: Number(latitude),
    longitude: Number(longitude),
    population: Number(population),
    name,
    exonyms,
  };
}

/** The data is from GeoNames (CC BY 4.0), filtered and modified as docs/localities.md describes. */
export async function readLocalities(): Promise<LocalityRecord[]> {
  const text = await readFile(path.join(import.meta.dirname, 'localities.tsv'), 'utf8');
  const [, ...dataLines] = text.trimEnd().split(/\r?\n/);
  return dataLines.map(parseLine);
}
