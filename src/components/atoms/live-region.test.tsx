import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LiveText } from './live-region';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announceMessage.mockClear());

test('live text is a live region', () => {
  render(<LiveText>100%</LiveText>);

  expect(screen.getByText('100%')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('the initial text is not announced', () => {
  render(<LiveText>100%</LiveText>);

  expect(announceMessage).not.toHaveBeenCalled();
});

test('a change is announced directly only on iOS, which has no live regions', () => {
  render(<LiveText>100%</LiveText>);

  screen.rerender(<LiveText>110%</LiveText>);

  expect(announceMessage.mock.calls).toEqual(Platform.select({ ios: [['110%']], android: [] }));
});
