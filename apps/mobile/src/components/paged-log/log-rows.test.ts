import { buildLogRows } from './log-rows';

it('starts a new group at local midnight', () => {
  const items = [
    { id: 'noon', at: '2027-01-09T12:00' },
    { id: 'midnight', at: '2027-01-09T00:00' },
    { id: 'evening', at: '2027-01-08T23:59' },
  ];

  expect(buildLogRows(items, (item) => item.at)).toMatchObject([
    { type: 'day' },
    { key: 'noon', isFirst: true, isLast: false },
    { key: 'midnight', isFirst: false, isLast: true },
    { type: 'day' },
    { key: 'evening', isFirst: true, isLast: true },
  ]);
});
