export * from './gap.ts';
export * from './ground.ts';
export * from './outlook.ts';
export * from './passage.ts';
export { best } from './priority.ts';
export * from './sky.ts';
export * from './unobservedAir.ts';
