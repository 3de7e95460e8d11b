import type { en } from './en.ts';

export const fr: typeof en = { tabs: { map: 'Carte', places: 'Lieux', settings: 'Réglages' } };
