import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '@/src/root/App';
import { setUpDevice } from './device';

configure({ asyncUtilTimeout: 15_000 });

/** The whole app on its first screen. Takes setUpDevice's options and returns the stand-in. */
export async function renderApp(options) {
  const standIn = await setUpDevice({ ...options, lifecycle: false });
  render(<App />);
  await screen.findAllByRole('heading');
  return standIn;
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
