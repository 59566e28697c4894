import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

const said = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

test('an alert is read aloud as it appears and when it changes, and other text is not', () => {
  render(<Text>Sets</Text>);
  for (const sets of [2, 2, 3])
    screen.rerender(<Text role="alert">{sets} sets were not saved.</Text>);
  expect(said()).toEqual(['2 sets were not saved.', '3 sets were not saved.']);
});
