interface PluralForms {
  one: string;
  other: string;
}

interface ArabicPluralForms extends PluralForms {
  zero: string;
  two: string;
  few: string;
  many: string;
}

type Messages = Record<string, string | PluralForms>;

type Translation<Source extends Messages, Forms> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Forms;
};

/** Declares one namespace. French and Arabic must have exactly the keys of English. */
export function defineMessages<const Source extends Messages>(messages: {
  en: Source;
  fr: NoInfer<Translation<Source, PluralForms>>;
  ar: NoInfer<Translation<Source, ArabicPluralForms>>;
}) {
  return messages;
}
