export interface LocalityTables {
  localities: {
    id: number;
    name: string;
    region: string;
    latitude: number;
    longitude: number;
    population: number;
    /** The name of the nearest town. Null unless another locality has the same name and region. */
    nearbyTown: string | null;
  };
  localityKeys: {
    /** The result of `normalizeSearchText`. */
    key: string;
    localityId: number;
    /** False for a key that is only the end of a name. */
    isName: boolean;
    /** A copy of the locality's, so that ranking needs no join. */
    population: number;
  };
}
