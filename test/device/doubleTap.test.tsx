import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/common/Button';

test.each([
  { secondTap: 'soon and near', startMs: 1000, delayMs: 160, distance: 9, expectedCount: 0 },
  { secondTap: 'soon but far', startMs: 2000, delayMs: 160, distance: 60, expectedCount: 1 },
  { secondTap: 'near but late', startMs: 3000, delayMs: 500, distance: 0, expectedCount: 1 },
])('a second tap that is $secondTap presses the next button $expectedCount times', (tap) => {
  const handleConfirm = jest.fn();
  render(
    <>
      <Button label="Delete" onPress={jest.fn()} />
      <Button label="Confirm" onPress={handleConfirm} />
    </>,
  );

  fireEvent.press(screen.getByText('Delete'), {
    nativeEvent: { timestamp: tap.startMs, pageX: 0, pageY: 0 },
  });
  fireEvent.press(screen.getByText('Confirm'), {
    nativeEvent: { timestamp: tap.startMs + tap.delayMs, pageX: 0, pageY: tap.distance },
  });

  expect(handleConfirm).toHaveBeenCalledTimes(tap.expectedCount);
});
