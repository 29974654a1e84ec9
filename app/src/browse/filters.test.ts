import { NO_FILTERS, queryFor } from './filters';

test.each([
  ['today', '2027-06-14', '2027-06-14', '2027-06-14'],
  ['tomorrow', '2027-12-31', '2028-01-01', '2028-01-01'],
  ['week', '2027-06-14', '2027-06-14', '2027-06-20'],
  ['week', '2027-06-20', '2027-06-20', '2027-06-20'],
  ['week', '2027-03-26', '2027-03-26', '2027-03-28'],
  [{ from: '2027-07-01', to: '2027-07-03' }, '2027-06-14', '2027-07-01', '2027-07-03'],
])('%j on %s runs from %s to %s', (period, today, from, to) => {
  expect(queryFor({ ...NO_FILTERS, period }, 15, today)).toEqual({ radiusKm: 15, disciplines: [], from, to });
});
