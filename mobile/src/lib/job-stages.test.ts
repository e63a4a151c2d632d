import { listStages, listUpcomingStages } from './job-stages';

test('listStages includes the first and the last stage', () => {
  expect(listStages('Accepted', 'Processing')).toEqual(['Accepted', 'Logistics', 'Processing']);
});

test.each([
  ['QualityCheck', ['Delivery', 'Delivered']],
  ['Disputed', ['Processing', 'QualityCheck', 'Delivery', 'Delivered']],
  ['Delivered', []],
  ['Cancelled', []],
] as const)('listUpcomingStages lists the stages that follow %s', (status, expectedStages) => {
  expect(listUpcomingStages(status)).toEqual(expectedStages);
});
