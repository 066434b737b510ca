export const localities = {
  search: 'Town or village',
  useMyLocation: 'Use my location',
  useUnlisted: 'Not listed? Use “{{name}}”',
  nearest: 'Nearest town',
  nearestHint: 'Choose the listed place nearest to “{{name}}”. It is used to work out distances.',
  location: 'Location',
  radius: 'Distance',
  radiusAround: 'Distance from {{name}}',
  anywhere: 'Anywhere',
  widenRadius: 'Search within {{radiusKm}} km',
  credit: 'Place data: GeoNames (geonames.org), CC BY 4.0, filtered and modified',
  failures: {
    denied: 'Fach has no access to your location. Allow it in your phone’s settings, or type the place.',
    unavailable: 'Your location could not be found. Turn on location on your phone, or type the place.',
    outsideArea: 'You are outside Poland, Germany and Austria. Type the place instead.',
  },
};
