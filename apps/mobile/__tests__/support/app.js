import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { pass } from './phone';

export const wait = (ms = 50) => act(() => pass(ms));

export async function launch({ catalog, storage }) {
  render(<App catalog={catalog} storage={storage} />);
  await wait();
  await wait();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function createBag(name) {
  await press('Bags', 'tab');
  await press('New bag');
  type('Bag name', name);
  await press('Create bag');
}
