import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ApiFailure } from '@/lib/api/failure';
import type { Member, Roster } from '@/lib/domain/journey/members';

import { TravellerPicker } from './TravellerPicker';

const ME: Member = { id: 'me', age: 'adult' };
const choices = { operators: [{ id: 'sample:bus', name: 'Reiver Buses' }], stations: [] };
const roster: Roster = {
  known: [ME, { id: 'p1', name: 'Dad', age: 'adult' }],
  catalogue: { choices, failure: null, load: () => undefined },
  load: () => undefined,
  remember: () => Promise.reject(new ApiFailure('offline')),
};
let going: Member[];

function Picker({ start }: { start: Member[] }) {
  const [value, setValue] = useState(start);
  const onChange = (changed: Member[]) => setValue((going = changed));
  return <TravellerPicker {...{ value, roster, onChange }} nowMs={Date.parse('2027-06-01T08:00:00Z')} />;
}
const press = (role: string, name: string | RegExp) => fireEvent.press(screen.getByRole(role, { name }));

test('there are from one to six travellers', () => {
  render(<Picker start={[ME]} />);
  expect(screen.getByRole('checkbox', { name: 'You are travelling' })).toBeDisabled();
  for (let count = 0; count < 5; count++) press('button', 'Add child');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  expect(screen.getByRole('checkbox', { name: 'Dad is travelling' })).toBeDisabled();
});

test('a child loses an adult’s railcard, and a ticket counts as soon as it is whole', () => {
  render(<Picker start={[{ age: 'adult', railcard: 'SRN' }]} />);
  press('button', 'Adult: Senior Railcard');
  press('radio', /^Child/);
  press('button', 'Add a day or season ticket');
  fireEvent.changeText(screen.getByLabelText('Operator'), 'reiv');
  press('button', 'Reiver Buses');
  const tickets = [{ kind: 'operator', operatorId: 'sample:bus', until: '2027-06-01' }];
  expect(going).toEqual([{ age: 'child', tickets }]);
  press('button', 'Cancel');
  expect(going).toEqual([{ age: 'child' }]);
});

test('says when a saved passenger’s change was not saved', async () => {
  render(<Picker start={[ME]} />);
  press('button', /^Dad: Adult/);
  press('checkbox', 'Free bus pass');
  expect(await screen.findByText(/not saved/i)).toBeOnTheScreen();
});
