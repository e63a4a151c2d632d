import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { StatTile } from './stat-tile';

it.each([
  [1, 104],
  [2, 208],
  [3, 208],
])('at font scale %d needs %d pt of its row', (fontScale, flexBasis) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

  render(<StatTile value="2.9 days" label="average turnaround" />);

  expect(screen.root).toHaveStyle({ flexBasis });
});
