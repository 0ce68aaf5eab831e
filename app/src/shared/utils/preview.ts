/** The start of a long text on one line. A row clips it further, but a screen reader reads it all. */
export const preview = (text: string) =>
  text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^(.{200}).+/u, '$1…');
