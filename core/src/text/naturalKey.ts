import { fold } from './fold';

/** A sort key that puts Hall 2 before Hall 10. */
export const naturalKey = (name: string) =>
  fold(name).replace(/\d+/g, digits => digits.padStart(6, '0'));
