import { listFieldMessages } from './field-messages';

function describeField(name, oldValue, newValue, action = 'updated') {
  const change = { action, fields: [{ name, oldValue, newValue }] };
  return listFieldMessages(change, { currency: 'USD', timeZone: 'UTC' });
}

it('formats both amounts of a price change', () => {
  expect(describeField('unitPrice', 45, 0)).toEqual([
    { label: 'Price', oldText: '$45.00', text: '$0.00' },
  ]);
});

it('states only the last value of a deleted record', () => {
  expect(describeField('qty', 2, null, 'deleted')).toEqual([{ label: 'Quantity', text: '2' }]);
});

it('formats a null value as None', () => {
  expect(describeField('mechanicName', 'Sam', null)).toMatchObject([{ text: 'None' }]);
});

it('states only the items of a list that differ', () => {
  expect(describeField('itemNames', ['Horn', 'Tyres'], ['Tyres'])).toEqual([
    { label: 'Items removed', text: 'Horn' },
  ]);
});

it('hides an ID', () => {
  expect(describeField('mechanicId', 'a', 'b')).toEqual([]);
});
