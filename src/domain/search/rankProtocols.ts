import type { Clause } from './parseQuery';
import { POSITION_BITS, type PositionalIndex } from './PositionalIndex';

/** Protocols and sections are identified by the order in which they were indexed. */
export interface Corpus {
  titles: PositionalIndex;
  categories: PositionalIndex;
  headings: PositionalIndex;
  bodies: PositionalIndex;
  titleLengths: number[];
  protocolIdsBySection: number[];
}

interface Candidate {
  protocolId: number;
  /** -1 when no section is a better destination than the top of the protocol. */
  sectionId: number;
  sectionScore: number;
  score: number;
  clauseCount: number;
  titleClauseCount: number;
}

interface Ranking {
  matches: Pick<Candidate, 'protocolId' | 'sectionId'>[];
  /** From the rarest to the most common. */
  sortedClauses: Clause[];
}

const TITLE_BOOST = 4;
const CATEGORY_BOOST = 0.5;
const HEADING_BOOST = 2;
/** A word that the title already matches says little about which section to open. */
const TITLE_WORD_SECTION_WEIGHT = 0.2;
/** The occurrence counts at which a section and a protocol reach half their maximum score. */
const SECTION_SATURATION = 0.5;
const PROTOCOL_SATURATION = 4;
/** The title length, in characters, that halves the bonus for a short title. */
const TITLE_LENGTH_SCALE = 20;

/** The weight of the closest alternative in each matching document. */
function findBestWeights(clause: Clause, index: PositionalIndex) {
  const weights = new Map<number, number>();
  for (const { terms, weight } of clause) {
    for (const occurrence of index.findPhrase(terms)) {
      const documentId = occurrence >> POSITION_BITS;
      weights.set(documentId, Math.max(weight, weights.get(documentId) ?? 0));
    }
  }
  return weights;
}

/** Weighted occurrence counts of `clause` by section and by protocol. */
function countOccurrences(clause: Clause, corpus: Corpus) {
  const sectionIds: number[] = [];
  const sectionCounts = new Float32Array(corpus.protocolIdsBySection.length);
  const addOccurrences = (occurrences: readonly number[], weight: number) => {
    for (const occurrence of occurrences) {
      const sectionId = occurrence >> POSITION_BITS;
      const count = sectionCounts[sectionId] ?? 0;
      if (count === 0) sectionIds.push(sectionId);
      sectionCounts[sectionId] = count + weight;
    }
  };
  for (const { terms, weight, isTitleOnly } of clause) {
    if (isTitleOnly) continue;
    addOccurrences(corpus.bodies.findPhrase(terms), weight);
    addOccurrences(corpus.headings.findPhrase(terms), weight * HEADING_BOOST);
  }

  const protocolCounts = new Map<number, number>();
  for (const sectionId of sectionIds) {
    const protocolId = corpus.protocolIdsBySection[sectionId] ?? -1;
    protocolCounts.set(
      protocolId,
      (protocolCounts.get(protocolId) ?? 0) + (sectionCounts[sectionId] ?? 0),
    );
  }
  return { sectionIds, sectionCounts, protocolCounts };
}

/** Adds the score of `clause` to `candidates` and `sectionScores`, and returns its rarity. */
function scoreClause(
  clause: Clause,
  corpus: Corpus,
  candidates: Map<number, Candidate>,
  sectionScores: Float32Array,
): number {
  const titleWeights = findBestWeights(clause, corpus.titles);
  const categoryWeights = findBestWeights(clause, corpus.categories);
  const { sectionIds, sectionCounts, protocolCounts } = countOccurrences(
    clause,
    corpus,
  );
  const protocolIds = new Set([
    ...titleWeights.keys(),
    ...categoryWeights.keys(),
    ...protocolCounts.keys(),
  ]);
  const rarity = Math.log(1 + corpus.titleLengths.length / protocolIds.size);

  for (const protocolId of protocolIds) {
    const candidate = candidates.get(protocolId) ?? {
      protocolId,
      sectionId: -1,
      sectionScore: 0,
      score: 0,
      clauseCount: 0,
      titleClauseCount: 0,
    };
    candidates.set(protocolId, candidate);
    const titleWeight = titleWeights.get(protocolId) ?? 0;
    const titleLength = corpus.titleLengths[protocolId] ?? 0;
    const count = protocolCounts.get(protocolId) ?? 0;
    candidate.clauseCount += 1;
    if (titleWeight > 0) candidate.titleClauseCount += 1;
    candidate.score +=
      rarity *
      (titleWeight *
        (TITLE_BOOST +
          TITLE_LENGTH_SCALE / (TITLE_LENGTH_SCALE + titleLength)) +
        (categoryWeights.get(protocolId) ?? 0) * CATEGORY_BOOST +
        count / (count + PROTOCOL_SATURATION));
  }

  for (const sectionId of sectionIds) {
    const protocolId = corpus.protocolIdsBySection[sectionId] ?? -1;
    const count = sectionCounts[sectionId] ?? 0;
    const weight = titleWeights.has(protocolId) ? TITLE_WORD_SECTION_WEIGHT : 1;
    const sectionScore =
      (sectionScores[sectionId] ?? 0) +
      (rarity * weight * count) / (count + SECTION_SATURATION);
    sectionScores[sectionId] = sectionScore;
    const candidate = candidates.get(protocolId);
    if (candidate && sectionScore > candidate.sectionScore) {
      candidate.sectionScore = sectionScore;
      candidate.sectionId = sectionId;
    }
  }
  return rarity;
}

/**
 * Returns the protocols that match every clause, best first. Without any, returns
 * those that match the most clauses, provided that is more than half.
 */
export function rankProtocols(
  clauses: Clause[],
  corpus: Corpus,
  isSearchable: (protocolId: number) => boolean,
): Ranking {
  const candidatesById = new Map<number, Candidate>();
  const sectionScores = new Float32Array(corpus.protocolIdsBySection.length);
  const sortedClauses = clauses
    .map((clause) => ({
      clause,
      rarity: scoreClause(clause, corpus, candidatesById, sectionScores),
    }))
    .sort((left, right) => right.rarity - left.rarity)
    .map(({ clause }) => clause);

  const candidates = [...candidatesById.values()].filter(({ protocolId }) =>
    isSearchable(protocolId),
  );
  const requiredClauseCount = candidates.reduce(
    (count, { clauseCount }) => Math.max(count, clauseCount),
    Math.floor(clauses.length / 2) + 1,
  );
  const matches = candidates
    .filter(({ clauseCount }) => clauseCount === requiredClauseCount)
    .sort(
      (left, right) =>
        right.score + right.sectionScore - left.score - left.sectionScore,
    )
    .map(({ protocolId, sectionId, clauseCount, titleClauseCount }) => ({
      protocolId,
      sectionId: titleClauseCount === clauseCount ? -1 : sectionId,
    }));
  return { matches, sortedClauses };
}
