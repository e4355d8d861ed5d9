import type { en } from './en';

/** English defines the keys; the compiler requires the same keys of every other language. */
export type Translations = typeof en;

/** Selected by the `count` parameter. */
interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<Translations>;

/** Returns the text of `key`, with each `%{name}` replaced by `params.name`. */
export type Translate = (key: TranslationKey, params?: Record<string, string | number>) => string;
