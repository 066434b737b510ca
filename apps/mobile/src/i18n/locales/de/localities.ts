export const localities = {
  search: 'Stadt oder Dorf',
  useMyLocation: 'Meinen Standort verwenden',
  nearMe: 'In der Nähe',
  locating: 'Ortung …',
  nearTown: 'Bei {{name}}',
  useUnlisted: 'Nicht dabei? „{{name}}“ übernehmen',
  nearest: 'Nächstgelegener Ort',
  nearestHint: 'Wählen Sie aus der Liste den Ort, der „{{name}}“ am nächsten liegt. Von dort messen wir Entfernungen.',
  location: 'Umkreis',
  radius: 'Entfernung',
  radiusAround: 'Entfernung von {{name}}',
  anywhere: 'Überall',
  widenRadius: 'Im Umkreis von {{radiusKm}} km suchen',
  credit: 'Ortsdaten: GeoNames (geonames.org), CC BY 4.0, gefiltert und bearbeitet',
  failures: {
    denied:
      'Fach hat keinen Zugriff auf Ihren Standort. Erlauben Sie ihn in den Einstellungen oder geben Sie den Ort ein.',
    unavailable: 'Ihr Standort wurde nicht gefunden. Schalten Sie die Ortung ein oder geben Sie den Ort ein.',
    outsideArea: 'Sie sind außerhalb von Polen, Deutschland und Österreich. Geben Sie den Ort ein.',
  },
};
