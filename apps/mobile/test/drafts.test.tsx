import { act, fireEvent, screen } from '@testing-library/react-native';

import { useLogbook } from '@/store/logbookStore';

import { renderApp, settle } from './support/renderApp';

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

async function typeRank() {
  const app = await renderApp({ url: '/edit-profile' });
  fireEvent.changeText(await screen.findByLabelText('Rank'), 'CW3');
  await settle();
  return app;
}

test('a half-typed form outlasts the app being killed, until it is saved', async () => {
  const { restart } = await typeRank();
  await restart();
  await press('Continue');
  expect(await screen.findByLabelText('Rank')).toHaveDisplayValue('CW3');
  await press('Save profile');
  await settle();

  await restart();
  expect(useLogbook.getState().profile.rank).toBe('CW3');
  expect(screen.queryByText('Unsaved profile')).toBeNull();
});

test('a half-typed form outlasts a crash of the screens', async () => {
  const { restart } = await typeRank();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  act(() => useLogbook.setState({ flights: null, aircraft: null }));
  await settle();
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await restart('/edit-profile');
  expect(await screen.findByLabelText('Rank')).toHaveDisplayValue('CW3');
});

test('a half-typed form can be discarded without opening it', async () => {
  const { restart } = await typeRank();
  await restart();
  await press('Discard the unsaved profile');
  await press('Discard');
  await settle();

  await restart();
  expect(screen.queryByText('Unsaved profile')).toBeNull();
});

test('signing out says that a half-typed form stays behind', async () => {
  const { restart } = await typeRank();
  await restart('/profile');
  await press('Sign out');
  expect(await screen.findByText(/1 unsaved form will be kept here/)).toBeOnTheScreen();
});
