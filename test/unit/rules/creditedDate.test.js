import { getCreditedDate } from '../../../src/rules/creditedDate';
import { buildDayRecords } from '../../helpers/progressRecords';

const DAY_RECORDS = buildDayRecords(['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-20']);

test.each([
  ['after the newest record credits the device date', '2027-01-25', '2027-01-25'],
  ['one day back credits the newest record', '2027-01-19', '2027-01-20'],
  ['two days back credits the newest record', '2027-01-18', '2027-01-20'],
  ['three days back credits the device date', '2027-01-17', '2027-01-17'],
  ['far back on an open day credits that day', '2027-01-06', '2027-01-06'],
  ['far back on a closed day credits the last day of the run', '2027-01-04', '2027-01-06'],
  ['far back on the day before a run credits its last day', '2027-01-03', '2027-01-06'],
])('a clock %s', (_, deviceDate, expectedDate) => {
  expect(getCreditedDate(DAY_RECORDS, deviceDate)).toBe(expectedDate);
});

test('a corrected clock that nears a future-dated record credits the device date', () => {
  const dayRecords = buildDayRecords(['2027-01-20', '2027-01-17']);
  expect(getCreditedDate(dayRecords, '2027-01-18')).toBe('2027-01-18');
});
