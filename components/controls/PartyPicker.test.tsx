import { fireEvent, render, screen } from '@testing-library/react-native';

import { PartyPicker } from './PartyPicker';

test('the last traveller cannot be taken away', () => {
  const onChange = jest.fn();
  render(<PartyPicker value={{ adults: 1, children: 0, busPass: 0 }} onChange={onChange} />);

  expect(screen.getByRole('button', { name: 'Adults: one fewer' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Children: one more' }));
  expect(onChange).toHaveBeenCalledWith({ adults: 1, children: 1, busPass: 0 });
});

test('a party of six takes nobody more, of any kind', () => {
  render(<PartyPicker value={{ adults: 2, children: 3, busPass: 1 }} onChange={jest.fn()} />);

  for (const button of screen.getAllByRole('button', { name: /one more/ })) expect(button).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Bus pass holders: one fewer' })).toBeEnabled();
});
