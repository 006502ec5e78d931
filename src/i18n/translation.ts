/** The keys of the English strings `T`, each with any text. A missing key fails the type check. */
export type Translation<T> = {
  readonly [Key in keyof T]: T[Key] extends string ? string : Translation<T[Key]>;
};
