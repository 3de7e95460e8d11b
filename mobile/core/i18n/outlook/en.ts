export const en = {
  outlook: {
    loading: 'Checking the radar…',
    behind: 'The radar shown is older than this alert',
    noRadar: 'No recent radar',
  },
  area: { name: 'Whole area' },
  panel: {
    choosePlace: 'Choose place, now {{name}}',
    showStrip: 'Show the two hours',
    hideStrip: 'Hide the two hours',
    showCell: 'Show this storm',
    within: 'Rain and storms within {{km}} km',
    spell: '{{storm}} within {{km}} km: ',
  },
  cell: {
    close: 'Close',
    trend: { new: 'just formed', growing: 'growing', steady: 'steady', weakening: 'weakening' },
    was: {
      new: 'had just formed',
      growing: 'was growing',
      steady: 'was steady',
      weakening: 'was weakening',
    },
    at: 'At {{time}}',
    latest: 'On the latest radar, {{time}}',
    towns: 'On its path (approx.)',
    noPlaces: 'Save a place to see when a storm reaches it',
    noTowns: 'No covered town on its path',
    absent: 'Not on the radar at {{time}}',
    gone: 'It has since faded or merged with another cell',
    noForecast: 'No recent radar, so no arrival times',
  },
};
