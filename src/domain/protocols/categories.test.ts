import { groupByCategory } from './categories';

it('merges categories that differ only in letter case', () => {
  const groups = groupByCategory([
    { category: 'Trauma', title: 'Burns' },
    { category: 'Cardiac', title: 'Bradycardia' },
    { category: 'TRAUMA', title: 'Head Injury' },
  ]);

  expect(groups.map(({ category }) => category)).toEqual(['Cardiac', 'Trauma']);
});

it('orders numbered titles by value', () => {
  const [group] = groupByCategory([
    { category: 'Cardiac', title: '10 Tachycardia' },
    { category: 'Cardiac', title: '2 Bradycardia' },
  ]);

  expect(group?.protocols[0]?.title).toBe('2 Bradycardia');
});
