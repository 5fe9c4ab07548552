// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** The words and numbers of a text, in lower case and without accents: "Städtle 5a" → stadtle 5 a. */
export function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/\p{L}+|\p{N}+/gu) ?? [];
}
