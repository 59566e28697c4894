import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { useState } from 'react';
import { Dialog } from './Dialog';
import { DialogHost } from './DialogHost';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({}) }));

const dismissed = [];

function Note() {
  const [typed, setTyped] = useState('');
  return <TextInput aria-label="Note" value={typed} onChangeText={setTyped} />;
}

const app = (...titles) => (
  <>
    {titles.map((title) => (
      <Dialog key={title} title={title} onDismiss={() => dismissed.push(title)}>
        {title === 'Edit' && <Note />}
      </Dialog>
    ))}
    <DialogHost />
  </>
);

const modal = () => screen.UNSAFE_getByType(Modal);

test('a dialog over another shares its Modal, and the first keeps what was typed', () => {
  render(app('Edit'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Felt good');

  screen.rerender(app('Problem', 'Edit'));
  expect(screen.getByRole('heading')).toHaveTextContent('Problem');
  fireEvent(modal(), 'requestClose');
  expect(dismissed).toEqual(['Problem']);

  screen.rerender(app('Edit'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felt good');
  screen.rerender(app());
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a dialog that replaces another keeps the Modal, which iOS could not swap at once', () => {
  render(app('First'));
  const before = modal().instance;
  screen.rerender(app('Second'));
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
  expect(before).toBeTruthy();
  expect(modal().instance === before).toBe(true);
});
