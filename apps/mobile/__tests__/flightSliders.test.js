import { fireEvent, screen } from '@testing-library/react-native';

import { launch, press, wait } from './support/app';
import { createPhone } from './support/phone';

// Step index 1 is speed 1, and each step adds 0.5.
const SPEED_9_STEP_INDEX = 17;
const AFTER_DEBOUNCE_MS = 350;

let searchSpy;

function fireSliderEvent(eventName, stepIndex) {
  fireEvent(screen.getByLabelText('Minimum speed'), eventName, stepIndex);
}

const getRequestedSpeedMins = () => searchSpy.mock.calls.map(([criteria]) => criteria.speedMin);

beforeEach(async () => {
  const phone = createPhone();
  await launch(phone);
  await press('Flight numbers');
  searchSpy = jest.spyOn(phone.catalog, 'search');
});

test('the range label updates during a drag', () => {
  fireSliderEvent('slidingStart', 1);
  fireSliderEvent('valueChange', SPEED_9_STEP_INDEX);
  expect(screen.getByText('9 to 15')).toBeOnTheScreen();
});

test('no search request is sent during a drag', async () => {
  fireSliderEvent('slidingStart', 1);
  fireSliderEvent('valueChange', SPEED_9_STEP_INDEX);
  await wait(AFTER_DEBOUNCE_MS);
  expect(searchSpy).not.toHaveBeenCalled();
});

test('the end of a drag sends one search request with the final value', async () => {
  fireSliderEvent('slidingStart', 1);
  fireSliderEvent('valueChange', SPEED_9_STEP_INDEX - 1);
  fireSliderEvent('slidingComplete', SPEED_9_STEP_INDEX);
  await wait(AFTER_DEBOUNCE_MS);
  expect(getRequestedSpeedMins()).toEqual([9]);
});

test('a screen reader value change, which has no drag events, sends a search request', async () => {
  fireSliderEvent('valueChange', SPEED_9_STEP_INDEX);
  await wait(AFTER_DEBOUNCE_MS);
  expect(getRequestedSpeedMins()).toEqual([9]);
});
