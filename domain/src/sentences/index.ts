export * from './alertWords.ts';
export * from './cellWords.ts';
export * from './clock.ts';
export * from './outlookWords.ts';
export { endClock, isLikely, PHRASES, startClock, whenOf, whereOf, type Reader } from './reader.ts';
