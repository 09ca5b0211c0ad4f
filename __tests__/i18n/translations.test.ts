import {readFileSync} from 'node:fs';
import {MUTATION_ERROR_CODES, VALIDATION_ERROR_CODES} from '@kilau/domain';
import {describe, expect, it} from 'vitest';
import {en} from '../../src/i18n/en';
import {id} from '../../src/i18n/id';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getKeys = (messages: object) =>
  flattenMessages(messages)
    .map(([key]) => key)
    .sort();

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages)
      // English can spell out "one" or omit it.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

const findMissingKeys = (keys: readonly string[], messages: object) =>
  keys.filter(key => !(key in messages));

describe('translations', () => {
  it('has the same keys in both languages', () => {
    expect(getKeys(id)).toEqual(getKeys(en));
  });

  it('has the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(id)).toEqual(getPlaceholdersByKey(en));
  });

  it('pairs each _other key with a _one key, since Hermes has no plural rules', () => {
    const keys = getKeys(id);
    const singularKeys = keys
      .filter(key => key.endsWith('_other'))
      .map(key => key.replace(/_other$/, '_one'));

    expect(singularKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  it('covers every error code of the API', () => {
    const {components} = JSON.parse(
      readFileSync('server/openapi.json', 'utf8'),
    );

    expect(
      findMissingKeys(components.schemas.ErrorCode.enum, en.errors),
    ).toEqual([]);
  });

  it('covers every mutation error code', () => {
    expect(findMissingKeys(MUTATION_ERROR_CODES, en.errors)).toEqual([]);
  });

  it('covers every validation error code', () => {
    expect(
      findMissingKeys(VALIDATION_ERROR_CODES, en.errors.validation),
    ).toEqual([]);
  });
});
