import { getPrefixEditDistance } from './editDistance';

/** One bit for each distinct character of `term`. Digits share bits with letters. */
function getCharacterMask(term: string): number {
  let mask = 0;
  for (let index = 0; index < term.length; index += 1) {
    mask |= 1 << (term.charCodeAt(index) & 31);
  }
  return mask;
}

/** A set of terms with lookup by prefix and by spelling. */
export class TermDictionary {
  private readonly termSet = new Set<string>();
  private readonly termsByInitial = new Map<string, string[]>();
  private readonly entries: { term: string; characterMask: number }[] = [];

  add(term: string): void {
    if (this.termSet.has(term)) return;
    this.termSet.add(term);
    this.entries.push({ term, characterMask: getCharacterMask(term) });
    const terms = this.termsByInitial.get(term.charAt(0));
    if (terms) terms.push(term);
    else this.termsByInitial.set(term.charAt(0), [term]);
  }

  has(term: string): boolean {
    return this.termSet.has(term);
  }

  findByPrefix(prefix: string): string[] {
    const terms = this.termsByInitial.get(prefix.charAt(0)) ?? [];
    return terms.filter((term) => term.startsWith(prefix));
  }

  /** Terms that start with `word` after at most `maxDistance` edits. */
  findBySpelling(word: string, maxDistance: 1 | 2): string[] {
    const wordMask = getCharacterMask(word);
    const terms: string[] = [];
    for (const { term, characterMask } of this.entries) {
      // Each character that the term lacks costs an edit, which rules out most terms.
      let missingMask = wordMask & ~characterMask;
      missingMask &= missingMask - 1;
      if (maxDistance === 2) missingMask &= missingMask - 1;
      if (
        missingMask === 0 &&
        // Two edits that include the first letter rarely lead to the intended term.
        (maxDistance === 1 || term[0] === word[0]) &&
        getPrefixEditDistance(word, term, maxDistance) <= maxDistance
      ) {
        terms.push(term);
      }
    }
    return terms;
  }
}
