export * from './approach.ts';
export * from './gap.ts';
export * from './ground.ts';
export * from './outlook.ts';
export * from './rank.ts';
export * from './schema.ts';
export * from './sky.ts';
export * from './unobservedAir.ts';
