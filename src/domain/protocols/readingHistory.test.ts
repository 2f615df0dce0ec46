import {
  hasUnreadUpdate,
  type ReadingHistory,
  recordOpening,
  toggleFavorite,
} from './readingHistory';

const history: ReadingHistory = {
  favoriteIds: [],
  recentIds: [],
  openedVersionsById: {},
};

it('keeps the three most recent protocols, each once', () => {
  const { recentIds } = ['a', 'b', 'c', 'd', 'c'].reduce(
    (current, id) => recordOpening(current, id, 1),
    history,
  );

  expect(recentIds).toEqual(['c', 'd', 'b']);
});

it('removes a favorite that is toggled again', () => {
  expect(toggleFavorite(toggleFavorite(history, 'a'), 'a').favoriteIds).toEqual(
    [],
  );
});

describe('hasUnreadUpdate', () => {
  const accountCreatedAt = '2026-01-01T00:00:00Z';
  const edit = { id: 'a', version: 2, verifiedAt: '2026-02-01T00:00:00Z' };

  it.each([
    ['an edit that was never opened', history, edit, true],
    [
      'an edit newer than the opened version',
      recordOpening(history, 'a', 1),
      edit,
      true,
    ],
    ['an opened edit', recordOpening(history, 'a', 2), edit, false],
    ['a first version', history, { ...edit, version: 1 }, false],
    [
      'an edit older than the account',
      history,
      { ...edit, verifiedAt: '2025-02-01T00:00:00Z' },
      false,
    ],
  ])('evaluates %s', (_, currentHistory, protocol, expected) => {
    expect(hasUnreadUpdate(currentHistory, protocol, accountCreatedAt)).toBe(
      expected,
    );
  });
});
