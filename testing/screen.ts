import { fireEvent, screen } from 'expo-router/testing-library';
import { settle } from './render-app';

type Name = string | RegExp;

export const shows = (text: Name) => expect(screen.getByText(text)).toBeOnTheScreen();
export const lacks = (text: Name) => expect(screen.queryByText(text)).toBeNull();
export const typeInto = (label: Name, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
