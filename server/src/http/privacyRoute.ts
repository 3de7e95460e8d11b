import { LANGUAGES, type Language } from '@storm-alert/domain';
import { z } from 'zod';

import type { Settings } from '../settings.ts';
import type { Api, ApiDeps } from './api.ts';
import { PRIVACY_TEXT } from './privacyText.ts';

const LANGUAGE_NAME = { it: 'Italiano', en: 'English', fr: 'Français' };

const STYLE = `
:root { color-scheme: light dark; --page: #F4EEE3; --card: #FFF; --ink: #1F3354; --link: #0E6B93 }
@media (prefers-color-scheme: dark) { :root { --page: #0A1936; --card: #0C2547; --ink: #E2EBF5; --link: #8FDCF5 } }
body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; background: var(--page); color: var(--ink); overflow-wrap: anywhere }
h1 { font-size: 1.75rem; margin: 0 }
h2 { font-size: 1.15rem }
section { margin: 1rem 0; padding: .25rem 1.25rem; border-radius: 1.5rem; background: var(--card) }
a { display: inline-block; padding: .65rem 1rem .65rem 0; color: var(--link) }`;

const tag = (name: string, text: string): string =>
  `<${name}>${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${name}>`;

function pageOf(language: Language, settings: Settings): string {
  const { title, sections, operator, unnamed, rights } = PRIVACY_TEXT[language];
  const named = [settings.STORM_ALERT_OPERATOR_NAME, settings.STORM_ALERT_OPERATOR_CONTACT].filter(
    (line) => line !== undefined,
  );
  const cards = [...sections, [operator, ...(named.length > 0 ? named : [unnamed]), rights]].map(
    (lines) =>
      `<section>${lines.map((line, index) => tag(index === 0 ? 'h2' : 'p', line)).join('\n')}</section>`,
  );
  const links = LANGUAGES.filter((other) => other !== language).map(
    (other) => `<a href="?lang=${other}" lang="${other}">${LANGUAGE_NAME[other]}</a>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag('title', `${title} · Storm Alert`)}
<style>${STYLE}</style>
<nav>${links.join('')}</nav>
<main>${tag('h1', title)}${cards.join('\n')}</main>
</html>`;
}

export function privacyRoute(api: Api, { settings }: ApiDeps): void {
  const lang = z
    .string()
    .transform((name) => name.slice(0, 2).toLowerCase())
    .pipe(z.enum(LANGUAGES))
    .catch('en');
  api.get('/privacy', { schema: { querystring: z.object({ lang }) } }, async ({ query }, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(pageOf(query.lang, settings)),
  );
}
