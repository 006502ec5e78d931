import type { i18n, TFunction } from 'i18next';

type UntypedTranslator = (key: string, options?: object) => string;

/** Returns `instance.t`, which then looks up a key without `options` only once. */
export function createTranslator(instance: i18n): TFunction {
  const translate = instance.t as UntypedTranslator;
  const textsByKey = new Map<string, string>();

  function translateWithCache(key: string, options?: object): string {
    if (options) return translate(key, options);
    const text = textsByKey.get(key) ?? translate(key);
    textsByKey.set(key, text);
    return text;
  }

  return translateWithCache as TFunction;
}
