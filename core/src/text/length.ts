/** Lengths count code points, so an emoji is one character. */
export const codePointLength = (text: string) =>
  text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
