import { LANGUAGES, type LanguageCode } from '@/domain/schemas/settings';

import { MESSAGE_CATALOG } from './catalog';

type Message = string | Record<string, string>;

const PLURAL_FORMS = {
  en: ['one', 'other'],
  fr: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};

/** These forms can spell out the number instead of printing `count`. */
const FORMS_WITH_OPTIONAL_COUNT = ['zero', 'one', 'two'];

function listMessages(language: LanguageCode): Record<string, Message> {
  return Object.fromEntries(
    Object.entries(MESSAGE_CATALOG).flatMap(([namespace, messages]) =>
      Object.entries(messages[language]).map(([key, message]) => [`${namespace}.${key}`, message]),
    ),
  );
}

/** Returns one entry per plain message and per plural form. */
function listTexts(language: LanguageCode) {
  return Object.entries(listMessages(language)).flatMap(([key, message]) =>
    Object.entries(typeof message === 'string' ? { plain: message } : message).map(
      ([form, text]) => ({ key, form, text }),
    ),
  );
}

function listForms(message: Message): string[] {
  return typeof message === 'string' ? [] : Object.keys(message).sort();
}

function listRequiredPlaceholders(text: string, form: string): string[] {
  const names = new Set(text.match(/%\{\w+\}/g));
  if (FORMS_WITH_OPTIONAL_COUNT.includes(form)) names.delete('%{count}');
  return [...names].sort();
}

const englishMessages = listMessages('en');

describe.each(LANGUAGES)('the %s catalog', (language) => {
  test('has exactly the English keys', () => {
    expect(Object.keys(listMessages(language)).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('has every plural form of its language', () => {
    for (const [key, message] of Object.entries(listMessages(language))) {
      const expectedForms = typeof englishMessages[key] === 'string' ? [] : PLURAL_FORMS[language];

      expect([key, listForms(message)]).toEqual([key, [...expectedForms].sort()]);
    }
  });

  test('has exactly the English placeholders', () => {
    for (const { key, form, text } of listTexts(language)) {
      const english = englishMessages[key];
      const englishText = typeof english === 'string' ? english : english.other;

      expect([key, form, listRequiredPlaceholders(text, form)]).toEqual([
        key,
        form,
        listRequiredPlaceholders(englishText, form),
      ]);
    }
  });

  test('has no blank text', () => {
    expect(listTexts(language).filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});

test('French text has no breakable space before double punctuation', () => {
  expect(listTexts('fr').filter(({ text }) => / [?!:;»]|« /.test(text))).toEqual([]);
});
