import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './field';
import { Notice } from './notice';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
beforeEach(() => announce.mockClear());

it("announces a field's error to VoiceOver", () => {
  render(<FieldError message="Enter your password." />);

  expect(announce).toHaveBeenCalledWith('Enter your password.', { queue: true });
});

it('announces a failure notice to VoiceOver', () => {
  render(<Notice tone="danger" message="Could not reach Sootline." />);

  expect(announce).toHaveBeenCalledWith('Could not reach Sootline.', { queue: true });
});

it('does not announce an informative notice', () => {
  render(<Notice message="Other phones are signed out." />);

  expect(announce).not.toHaveBeenCalled();
});
