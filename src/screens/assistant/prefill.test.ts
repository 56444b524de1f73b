import { createNeedsPrefill } from './prefill';

const draft = {
  title: 'Wedding',
  guestCount: 80,
  budget: 5000_00,
  currency: 'EUR',
  needs: [{ serviceId: 'dj', category: 'performance', note: 'DJ', budgetCap: 500_00 }],
};

test('an existing event receives only the needs', () => {
  expect(createNeedsPrefill(draft, 'EUR')).toEqual({
    needs: [{ key: '0', category: 'performance', note: 'DJ', budgetCap: 500_00 }],
  });
});

test('caps are dropped for an event in another currency', () => {
  expect(createNeedsPrefill(draft, 'JPY').needs[0].budgetCap).toBeNull();
});
