import { LANGUAGES } from '@storm-alert/domain';
import { expect, test } from 'vitest';

import prompts from '../core/i18n/permissionPrompts.json';
import { RESOURCES } from '../core/i18n/resources.ts';

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));

const stringsOf = (language) => flatten({ ...RESOURCES[language], prompts: prompts[language] });

/** Each key with its placeholders. Languages differ in how many plural forms they have. */
const outlineOf = (language) =>
  Object.fromEntries(
    stringsOf(language)
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );

test.each(LANGUAGES)(
  '%s has every string and permission prompt, with its placeholders',
  (language) => {
    expect(outlineOf(language)).toEqual(outlineOf('en'));
    expect(stringsOf(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  },
);

test.each(['it', 'fr'])('no sentence is left in English in %s', (language) => {
  const english = new Map(stringsOf('en'));
  const isSentence = (text) => text.split(' ').length > 2;
  const same = stringsOf(language).filter(([key, text]) => english.get(key) === text);
  expect(same.filter(([, text]) => isSentence(text))).toEqual([]);
});

test('no phrase is written twice', () => {
  const texts = LANGUAGES.map((language) => new Map(stringsOf(language)));
  const phrases = stringsOf('en').map(([key]) => texts.map((text) => text.get(key)).join(' | '));
  expect(phrases.filter((phrase, at) => phrases.indexOf(phrase) < at)).toEqual([]);
});
