type PluralKey<Key, PluralForm extends string> = Key extends `${infer Name}_other` ? `${Name}_${PluralForm}` : never;

/** The keys of the English texts, with the locale's further plural forms. A missing key fails the type check. */
export type Translation<Texts, PluralForm extends string = never> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translation<Texts[Key], PluralForm>;
} & Record<PluralKey<keyof Texts, PluralForm>, string>;
