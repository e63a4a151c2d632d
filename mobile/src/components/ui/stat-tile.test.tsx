import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { StatTile } from './stat-tile';

/** Half of a card's row on a 320 pt screen. */
const NARROW_HALF_ROW_WIDTH = 119;

function getTileStyle(value: string, fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(<StatTile value={value} label="average interval" />);
  return StyleSheet.flatten(screen.root.props.style);
}

test('a short value shares a narrow row', () => {
  const { flexBasis, minWidth } = getTileStyle('310 g', 1);

  expect(Math.max(flexBasis, minWidth)).toBe(104);
});

test('a long value takes more than half of a narrow row, to keep its unit', () => {
  expect(getTileStyle('62,900 km', 1).minWidth).toBeGreaterThan(NARROW_HALF_ROW_WIDTH);
});

test.each([1.3, 2, 3])('at font scale %d a tile takes the whole row', (fontScale) => {
  expect(getTileStyle('310 g', fontScale).flexBasis).toBe('100%');
});
