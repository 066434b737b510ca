export const localities = {
  search: 'Miasto lub wieś',
  useMyLocation: 'Użyj mojej lokalizacji',
  useUnlisted: 'Nie ma na liście? Użyj „{{name}}”',
  nearest: 'Najbliższa miejscowość',
  nearestHint: 'Wybierz z listy miejscowość najbliższą miejscu „{{name}}”. Od niej liczymy odległości.',
  location: 'Miejsce',
  radius: 'Odległość',
  radiusAround: 'Odległość od: {{name}}',
  anywhere: 'Wszędzie',
  widenRadius: 'Szukaj w promieniu {{radiusKm}} km',
  credit: 'Dane miejscowości: GeoNames (geonames.org), CC BY 4.0, przefiltrowane i zmienione',
  failures: {
    denied: 'Fach nie ma dostępu do Twojej lokalizacji. Zezwól na to w ustawieniach telefonu albo wpisz miejscowość.',
    unavailable: 'Nie udało się ustalić lokalizacji. Włącz ją w telefonie albo wpisz miejscowość.',
    outsideArea: 'Jesteś poza Polską, Niemcami i Austrią. Wpisz miejscowość.',
  },
};
