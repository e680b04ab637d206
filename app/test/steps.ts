import { act, fireEvent, screen } from 'expo-router/testing-library';

// Each step waits for the request that it starts.
export const settled = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settled();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settled();
}
