export interface LocalityTables {
  localities: {
    id: number;
    name: string;
    region: string;
    latitude: number;
    longitude: number;
    population: number;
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
