export * from './active.ts';
export * from './fonts.ts';
export * from './palettes.ts';
export * from './paper.ts';
export * from './tokens.ts';
