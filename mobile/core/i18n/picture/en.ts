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
  },
  credits: 'Data: {{names}}',
  token: {
    title: 'The map needs a Mapbox token',
    advice: 'Set {{setting}} and build the app again. Alerts work without it.',
  },
};
