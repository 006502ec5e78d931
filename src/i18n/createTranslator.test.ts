import { describe, expect, it } from 'vitest';

import { createI18n } from './createI18n';
import { createTranslator } from './createTranslator';
import { resolveLanguage } from './languages';

function createTranslatorFor(languageCode) {
  return createTranslator(createI18n(resolveLanguage([languageCode])));
}

describe('createTranslator', () => {
  it('interpolates the values of each call', () => {
    const t = createTranslatorFor('en');

    expect(['1 Jan', '2 Jan'].map((date) => t('common.todayWithDate', { date }))).toEqual([
      'Today, 1 Jan',
      'Today, 2 Jan',
    ]);
  });

  it('shares no text between languages', () => {
    expect(['en', 'hi'].map((code) => createTranslatorFor(code)('common.done'))).toEqual([
      'Done',
      'हो गया',
    ]);
  });
});
