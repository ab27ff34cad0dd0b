export const travellers = {
  you: 'You',
  ages: { adult: 'Adult', child: 'Child' },
  numbered: '{{age}} {{number}}',
  count: '{{count}} travellers',
  with: '{{who}} with {{holdings}}',
  busPass: 'bus pass',
  operatorTicket: 'operator’s ticket',
  railSeason: 'rail season',
  held: {
    railcard_one: 'a railcard',
    railcard_other: '{{count}} railcards',
    busPass_one: 'a bus pass',
    busPass_other: '{{count}} bus passes',
    ticket_one: 'a ticket',
    ticket_other: '{{count}} tickets',
  },
  ownDiscounts: 'These prices use my own discounts. The link leaves them out.',
} as const;
