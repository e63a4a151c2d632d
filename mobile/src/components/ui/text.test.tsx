import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Overlay } from './overlay';
import { Text } from './text';
import { MaxFontScaleContext } from './use-font-scale';

function renderInLimitedRegion(children) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <MaxFontScaleContext value={1.4}>{children}</MaxFontScaleContext>
    </SafeAreaInsetsContext>,
  );
}

test("text takes its region's font scale limit", () => {
  renderInLimitedRegion(<Text>Submit</Text>);

  expect(screen.getByText('Submit')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('text in an overlay grows to 200% whichever region renders it', () => {
  renderInLimitedRegion(
    <Overlay isOpen onClose={jest.fn()} position="bottom" panelStyle={{}}>
      <Text>Reason</Text>
    </Overlay>,
  );

  expect(screen.getByText('Reason')).toHaveProp('maxFontSizeMultiplier', 2);
});
