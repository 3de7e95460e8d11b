import type { en } from './en.ts';

export const it: typeof en = { tabs: { map: 'Mappa', places: 'Luoghi', settings: 'Impostazioni' } };
