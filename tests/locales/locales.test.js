import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resources } from '@/locales';

const FRONTEND_DIRECTORY = path.join(__dirname, '../../frontend');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Returns the messages of `language` by their full key, as in `common:actions.back`. */
function getMessages(language) {
  const namespaces = Object.entries(resources[language]);
  return Object.fromEntries(namespaces.flatMap(([namespace, messages]) => flattenMessages(messages, `${namespace}:`)));
}

function getPlaceholders(message) {
  return Array.from(new Set(message.match(/{{.+?}}/g)))
    .sort()
    .join();
}

/** Returns the full key of every `t('literal')` call in `source`. */
function findUsedKeys(source) {
  const namespace = source.match(/useTranslation\('(\w+)'/)?.[1] ?? 'common';
  const keys = Array.from(source.matchAll(/\bt\(\s*'([^']+)'/g), (match) => match[1]);
  return keys.map((key) => (key.includes(':') ? key : `${namespace}:${key}`));
}

const englishMessages = getMessages('en');
const spanishMessages = getMessages('es');
const englishKeys = Object.keys(englishMessages);

test('English and Spanish have the same keys', () => {
  expect(Object.keys(spanishMessages).sort()).toEqual([...englishKeys].sort());
});

test('each translation has the placeholders of its English message', () => {
  const mismatchedKeys = englishKeys.filter(
    (key) => getPlaceholders(englishMessages[key]) !== getPlaceholders(spanishMessages[key] ?? ''),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('each plural message has the forms one and other', () => {
  const requiredKeys = englishKeys.flatMap((key) =>
    ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, suffix)),
  );

  expect(requiredKeys.filter((key) => !(key in englishMessages))).toEqual([]);
});

test('every literal key in the source exists', () => {
  const definedKeys = new Set(englishKeys.map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));
  const usedKeys = readdirSync(FRONTEND_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => findUsedKeys(readFileSync(path.join(FRONTEND_DIRECTORY, fileName), 'utf8')));

  expect(usedKeys).toContain('common:actions.back');
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});
