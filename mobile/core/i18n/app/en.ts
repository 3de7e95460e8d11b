export const en = { tabs: { map: 'Map', places: 'Places', settings: 'Settings' } };
