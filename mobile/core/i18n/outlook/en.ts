export const en = {
  area: { name: 'Whole area' },
  panel: {
    choosePlace: 'Choose place, now {{name}}',
    showCell: 'Show this storm',
    whatToDo: 'What to do',
    saveSpot: 'Save this spot as a place',
    lastStorm: 'A storm was last seen within {{km}} km at {{time}}, {{minutes}} min ago.',
    wait: 'The usual advice is to wait 30 minutes after the last thunder.',
    stripKey: 'The bars show what fell here, then the chance of a storm. Grey is unknown.',
  },
  cell: {
    close: 'Close',
    trend: { new: 'just formed', growing: 'growing', steady: 'steady', weakening: 'weakening' },
    at: 'At {{time}}',
    latest: 'On the latest radar, {{time}}',
    noPlaces: 'Save a place to see when a storm reaches it',
    absent: 'Not on the radar at {{time}}',
    gone: 'It has since faded or merged with another cell',
    noForecast: 'No recent radar, so no arrival times',
  },
};
