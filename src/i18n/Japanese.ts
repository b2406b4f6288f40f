/**
 * The keys of the English `Messages` without their singular forms, which Japanese lacks.
 * A missing or surplus translation is therefore a type error.
 */
export type Japanese<Messages> = {
  [
    Key in keyof Messages as Exclude<Key, `${string}_one`>
  ]: Messages[Key] extends string ? string : Japanese<Messages[Key]>;
};
