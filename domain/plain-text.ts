/** Without case or accents, for searching. Other marks stay: in Hindi or Japanese, they make a different word. */
export const plain = (words: string): string =>
  words
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
