export * from './alertWords.ts';
export * from './cellWords.ts';
export * from './clock.ts';
export * from './outlookWords.ts';
export { PHRASES, whereOf, type Reader } from './reader.ts';
