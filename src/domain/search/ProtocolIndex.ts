import {
  getSectionMarkdown,
  type ProtocolSection,
} from '../protocols/sections';
import { Highlighter } from './Highlighter';
import { parseQuery } from './parseQuery';
import { PositionalIndex } from './PositionalIndex';
import { rankProtocols, type Corpus } from './rankProtocols';
import { TermDictionary } from './TermDictionary';

export interface SearchableProtocol {
  id: string;
  version: number;
  title: string;
  category: string;
  bodyMd: string;
  sections: readonly ProtocolSection[];
}

export interface ProtocolSearchResult<Protocol = SearchableProtocol> {
  protocol: Protocol;
  /** The best matching section, or null when the title is the match. */
  section: ProtocolSection | null;
  highlighter: Highlighter;
}

/**
 * A full-text index that is filled in small steps and can be searched at any
 * time. All titles are indexed before any body.
 */
export class ProtocolIndex<Protocol extends SearchableProtocol> {
  private readonly dictionary = new TermDictionary();
  private readonly corpus: Corpus = {
    titles: new PositionalIndex(this.dictionary),
    categories: new PositionalIndex(this.dictionary),
    headings: new PositionalIndex(this.dictionary),
    bodies: new PositionalIndex(this.dictionary),
    titleLengths: [],
    protocolIdsBySection: [],
  };
  private readonly sections: ProtocolSection[] = [];
  /** By document id. A replaced or removed protocol leaves its occurrences and a null here. */
  private readonly protocols: (Protocol | null)[] = [];
  private documentIdsByKey = new Map<string, number>();
  private titleCount = 0;
  private bodyCount = 0;
  private nextSectionIndex = 0;

  get isComplete(): boolean {
    return this.bodyCount === this.protocols.length;
  }

  /** Sets the searchable protocols. Only new versions are queued for `indexNext`. */
  setProtocols(protocols: readonly Protocol[]): void {
    const previousIds = this.documentIdsByKey;
    this.documentIdsByKey = new Map();
    this.protocols.fill(null);
    for (const protocol of protocols) {
      const key = `${protocol.id}:${protocol.version}`;
      const documentId = previousIds.get(key) ?? this.protocols.length;
      this.protocols[documentId] = protocol;
      this.documentIdsByKey.set(key, documentId);
    }
  }

  /** Indexes one queued title or section. */
  indexNext(): void {
    if (this.titleCount < this.protocols.length) this.indexNextTitle();
    else if (!this.isComplete) this.indexNextSection();
  }

  search(query: string, limit: number): ProtocolSearchResult<Protocol>[] {
    const { titles, bodies } = this.corpus;
    const clauses = parseQuery(
      query,
      this.dictionary,
      ({ terms, isTitleOnly }) =>
        titles.findPhrase(terms).length > 0 ||
        (!isTitleOnly && bodies.findPhrase(terms).length > 0),
    );
    const { matches, sortedClauses } = rankProtocols(
      clauses,
      this.corpus,
      (id) => !!this.protocols[id],
    );
    const highlighter = new Highlighter(sortedClauses);
    return matches.slice(0, limit).flatMap(({ protocolId, sectionId }) => {
      const protocol = this.protocols[protocolId];
      const section = this.sections[sectionId] ?? null;
      return protocol ? [{ protocol, section, highlighter }] : [];
    });
  }

  private indexNextTitle(): void {
    const { title = '', category = '' } = this.protocols[this.titleCount] ?? {};
    this.corpus.titles.add(this.titleCount, title);
    this.corpus.categories.add(this.titleCount, category);
    this.corpus.titleLengths.push(title.length);
    this.titleCount += 1;
  }

  private indexNextSection(): void {
    const protocol = this.protocols[this.bodyCount];
    const section = protocol?.sections[this.nextSectionIndex];
    if (!protocol || !section) {
      this.bodyCount += 1;
      this.nextSectionIndex = 0;
      return;
    }
    this.corpus.headings.add(this.sections.length, section.heading);
    this.corpus.bodies.add(
      this.sections.length,
      getSectionMarkdown(protocol, section),
    );
    this.corpus.protocolIdsBySection.push(this.bodyCount);
    this.sections.push(section);
    this.nextSectionIndex += 1;
  }
}
