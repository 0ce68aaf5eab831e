const WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

/** Lower case, without accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[\u0300-\u036fßæœøłđðþı’]/g,
      letter => WITHOUT_DECOMPOSITION[letter] ?? '',
    );

/** Equal for two names that differ only in case, accents or spacing. */
export const nameKey = (name: string) => fold(name).replace(/\s+/g, ' ').trim();
