export * from './cells.ts';
