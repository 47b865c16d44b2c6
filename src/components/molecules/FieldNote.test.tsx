import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldNote } from './FieldNote';

test('an error replaces the hint and is announced', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<FieldNote hint="Six digits" error="Wrong code" />);
  expect(screen.queryByText('Six digits')).toBeNull();
  expect(announce).toHaveBeenCalledWith('Wrong code');
});
