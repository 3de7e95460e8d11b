export * from './alertWords.ts';
export * from './cellWords.ts';
export * from './clock.ts';
export * from './outlookWords.ts';
export { clockAhead, PHRASES, whereOf, type Reader } from './reader.ts';
