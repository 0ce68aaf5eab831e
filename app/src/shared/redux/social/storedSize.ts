/** A slice is one stored value, and Android can't read one above 2 MB. A character takes up to 3 bytes. */
export const STORED_CHARACTERS = 400_000;

export const storedSize = (value: unknown) => JSON.stringify(value).length;

/** Every sync brings much the same again. Keeping what we have spares a redraw and a write. */
export const unlessEqual = <Value>(known: Value | undefined, next: Value) =>
  known !== undefined && JSON.stringify(known) === JSON.stringify(next)
    ? known
    : next;
