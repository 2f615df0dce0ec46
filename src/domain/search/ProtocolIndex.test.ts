import { ProtocolIndex } from './ProtocolIndex';

function createProtocol(title: string, bodyByAnchor: Record<string, string>) {
  let bodyMd = '';
  const sections = Object.entries(bodyByAnchor).map(([anchor, text]) => {
    const start = bodyMd.length;
    bodyMd += `${text}\n`;
    return { anchor, heading: anchor, start, end: bodyMd.length };
  });
  return {
    id: title,
    version: 1,
    title,
    category: 'Medical',
    bodyMd,
    sections,
  };
}

const seizures = createProtocol('Seizures', {
  assessment: 'Check glucose. Note when the seizure began.',
  treatment: '1. Diazepam IV dose: 5 mg\n2. **Midazolam** 0.2 mg/kg IM',
});
const protocols = [
  createProtocol('Overdose', {
    treatment: 'Naloxone 2 mg IV dose. Expect a seizure with tramadol.',
  }),
  seizures,
  createProtocol('Cardiac Arrest', {
    shock: 'Shock ventricular fibrillation. Keep SpO₂ above 94%.',
  }),
  createProtocol('Tachycardia', {
    causes:
      'Atrial fibrillation or ventricular ectopy. Hydroxyzine 0.25 mg IV dose.',
  }),
];

function indexAll(index: ProtocolIndex<typeof seizures>) {
  while (!index.isComplete) index.indexNext();
  return index;
}

function createIndex(indexedProtocols = protocols) {
  const index = new ProtocolIndex<typeof seizures>();
  index.setProtocols(indexedProtocols);
  return indexAll(index);
}

function searchTitles(query: string, index = createIndex()) {
  return index.search(query, 10).map(({ protocol }) => protocol.title);
}

describe('matching', () => {
  it.each([
    ['a title prefix', 'ta', 'Tachycardia'],
    ['a body prefix', 'nalox', 'Overdose'],
    ['an abbreviation', 'sz', 'Seizures'],
    ['an abbreviation of a phrase', 'vfib', 'Cardiac Arrest'],
    ['an abbreviation with a space', 'V fib', 'Cardiac Arrest'],
    ['a brand name', 'narcan', 'Overdose'],
    ['the prefix of a brand name', 'verse', 'Seizures'],
    ['a misspelled brand name', 'narcn', 'Overdose'],
    ['transposed letters', 'siezure', 'Seizures'],
    ['two typos in a long word', 'medazolem', 'Seizures'],
    ['a subscript typed as a digit', 'spo2', 'Cardiac Arrest'],
    ['a whole question', 'versed dose for a sz, no IV', 'Seizures'],
  ])('finds a protocol by %s', (_, query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle);
  });

  it('ranks a title match above a body match', () => {
    expect(searchTitles('seizure')).toEqual(['Seizures', 'Overdose']);
  });

  it('requires every word when a protocol has them all', () => {
    expect(searchTitles('seizure naloxone')).toEqual(['Overdose']);
  });

  it('tolerates one unmatched word in three', () => {
    expect(searchTitles('naloxone tramadol zzzz')).toEqual(['Overdose']);
  });

  it('requires the words of a synonym to be adjacent', () => {
    expect(searchTitles('vfib')).toEqual(['Cardiac Arrest']);
  });

  it('does not correct one drug name to another', () => {
    expect(searchTitles('hydralazine')).toEqual([]);
  });

  it('matches a number only as typed', () => {
    expect(searchTitles('0.2')).toEqual(['Seizures']);
  });

  it.each(['', '  ', '(*[\\', 'zzzz'])('finds nothing for %j', (query) => {
    expect(searchTitles(query)).toEqual([]);
  });
});

describe('results', () => {
  it('points to the matching section', () => {
    const [result] = createIndex().search('sz versed', 1);

    expect(result?.section?.anchor).toBe('treatment');
  });

  it('points to no section when the title is the match', () => {
    const [result] = createIndex().search('seizures', 1);

    expect(result?.section).toBeNull();
  });

  it('quotes the line of the named drug and not the line with more common words', () => {
    const [result] = createIndex().search('versed iv dose', 1);

    expect(result?.highlighter.createSnippet(seizures.bodyMd)).toEqual({
      text: '2. Midazolam 0.2 mg/kg IM',
      ranges: [{ start: 3, end: 12 }],
    });
  });
});

describe('incremental indexing', () => {
  it('finds every title before any body is indexed', () => {
    const index = new ProtocolIndex<typeof seizures>();
    index.setProtocols(protocols);

    protocols.forEach(() => index.indexNext());

    expect(searchTitles('tachy', index)).toEqual(['Tachycardia']);
    expect(searchTitles('naloxone', index)).toEqual([]);
  });

  it('does not index an unchanged version again', () => {
    const index = createIndex();

    index.setProtocols(protocols.map((protocol) => ({ ...protocol })));

    expect(index.isComplete).toBe(true);
  });

  it('drops a removed protocol at once', () => {
    const index = createIndex();

    index.setProtocols([seizures]);

    expect(searchTitles('naloxone', index)).toEqual([]);
  });

  it('searches only the new text of an edited protocol', () => {
    const index = createIndex();
    const edited = createProtocol('Seizures', { treatment: 'Lorazepam 2 mg' });

    index.setProtocols([{ ...edited, version: 2 }]);
    indexAll(index);

    expect(searchTitles('lorazepam', index)).toEqual(['Seizures']);
    expect(searchTitles('midazolam', index)).toEqual([]);
  });
});
