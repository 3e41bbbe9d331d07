import type { en } from './en';

/** Chinese has no singular, so `_one` forms may be left out. Any other missing key fails the type check. */
type Translation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & { [Key in keyof Source as Key extends `${string}_one` ? Key : never]?: string };

export type Catalogue = Translation<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
