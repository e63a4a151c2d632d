import { rankSerialCandidates } from './serial-candidates';

test.each([
  [['DPF-48213'], 'DPF-48213'],
  [['MADE IN INDIA', 'P/N 5295604', 'S/N: AB12345'], 'AB12345'],
  [['Serial No.', 'A0014907492-21B'], 'A0014907492-21B'],
  [['[)>\u001e06\u001dP5295604\u001dSAB12345\u001e\u0004'], 'AB12345'],
  [['CAUTION HOT'], undefined],
  [['Part No. 5295604\nSr. No. 77120045'], '77120045'],
  [['P/N 5295604 S/N ab–12345'], 'AB-12345'],
  [['Serial - A0014907492 - 21B'], 'A0014907492-21B'],
  [['SN-48213'], 'SN-48213'],
  [['2023', 'DPF-48213'], 'DPF-48213'],
  [['010890123456789021AB12345\u001d10LOT7'], 'AB12345'],
  [['(01)08901234567890(21)AB12345'], 'AB12345'],
  [['https://parts.example/item/5295604?sn=AB12345'], 'AB12345'],
  [['5295604', 'P/N 5295604', 'AB12345'], 'AB12345'],
])('the first candidate in %j is %s', (lines, expectedSerial) => {
  expect(rankSerialCandidates(lines)[0]).toBe(expectedSerial);
});

test('lists each value once, and a part number last', () => {
  expect(rankSerialCandidates(['P/N 5295604', 'AB12345', 'S/N AB12345', 'K7-2291'])).toEqual([
    'AB12345',
    'K7-2291',
    '5295604',
  ]);
});
