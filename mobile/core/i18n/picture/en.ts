export const en = {
  still: 'not moving',
  legend: {
    title: 'Legend',
    rain: 'Rain',
    level1: 'Weak',
    level2: 'Moderate',
    level3: 'Strong',
    level4: 'Very strong',
    unobserved: 'No radar',
    marks: {
      observed: 'Storm cell, as observed',
      forecast: 'Storm cell, as forecast',
      heading: 'Its heading',
      track: 'Its next hour, a dot every 15 min',
      trail: 'Its path in the past hour',
      corridor: 'Where the cell you tapped may pass',
      ring: 'A place and its radius',
      coverage: 'Area with alerts',
    },
  },
  credits: 'Data: {{names}}',
  token: {
    title: 'The map needs a Mapbox token',
    advice: 'Set {{setting}} and build the app again. Alerts work without it.',
  },
};
