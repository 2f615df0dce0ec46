import { createFakeLocation } from '../../test/fakes/location';
import { getPositionWithTimeout } from './positionTimeout';

test('rejects after 10 s without a position', async () => {
  jest.useFakeTimers();
  const location = createFakeLocation();
  location.currentPosition = null;
  const onRejected = jest.fn();
  getPositionWithTimeout(location).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});
