import { describe, expect, it } from 'vitest';

import { createI18n } from './createI18n';
import { LANGUAGES, resolveLanguage } from './languages';

/** Maps each key path to the placeholders and tags of its string. */
function listPlaceholders(strings, path = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${path}${key}.`);
    const names = (value.match(/{{\w+}}|<\w+>/g) ?? []).filter((name) => name !== '{{count}}');
    return [[`${path}${key}`, [...new Set(names)].sort()]];
  });
}

describe.each(LANGUAGES.slice(1))('$nativeName', ({ strings }) => {
  it('has the placeholders of each English string', () => {
    expect(Object.fromEntries(listPlaceholders(strings))).toEqual(
      Object.fromEntries(listPlaceholders(LANGUAGES[0].strings)),
    );
  });
});

it('falls back to English when no preferred language is available', () => {
  expect(resolveLanguage([undefined, 'ta']).code).toBe('en');
});

it("interpolates a user's text literally", () => {
  const { t } = createI18n(LANGUAGES[0]);
  const name = '<b>$t(common.save) {{date}} $&';

  expect(t('dataErrors.overdrawn', { name, fy: '2026-27' })).toContain(name);
});
