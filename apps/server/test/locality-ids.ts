export const LOCALITY_IDS = {
  berlin: 2950159,
  gdansk: 3099434,
  schwedt: 2834629,
  szczecin: 3083829,
  wien: 2761369,
};
