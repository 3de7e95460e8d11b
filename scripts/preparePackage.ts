// npm runs this before `npm pack` and when it installs from a git URL, and also after `npm ci`.
export {};

if (!process.env.SKIP_PACKAGE_BUILD) {
  await import('./build.ts');
  await import('./licences.ts');
}
