/** The shape of a Chinese dictionary: the English keys, without the singular plural forms. */
export type Translation<Source> = Source extends string | readonly string[]
  ? Source
  : { [Key in Exclude<keyof Source, `${string}_one`>]: Translation<Source[Key]> };
