import { checkConnection, connectionDraft } from '../input/connectionForm';
import { copyOf, newConnection } from './connectionEdits';

const saved = (type, known, typed) =>
  newConnection(checkConnection({ ...connectionDraft(type, known), ...typed }).value, 0);

test('the name of a copy of an unnamed connection follows its target', () => {
  const copy = copyOf(copyOf(saved('tcp', {}, { host: '127.0.0.5' }), 0), 0);
  expect(copy.name).toBe('127.0.0.5:502 copy copy');
  expect(saved('tcp', copy, { host: '127.0.0.6' }).name).toBe('127.0.0.6:502');
});

test('a typed name stays when the target changes', () => {
  const copy = copyOf(saved('tcp', {}, { name: 'Meter', host: '127.0.0.5' }), 0);
  expect(saved('tcp', copy, { host: '127.0.0.6' }).name).toBe('Meter copy');
});

test('an unnamed RTU connection is called by its slave too, also one that was saved without it', () => {
  const seventh = saved('rtu', {}, { adapterId: '6790:29987:0', defaultUnit: '7' });
  expect(seventh.name).toBe('Slave 7, CH34x, 9600 baud 8N1');
  for (const name of [seventh.name, 'CH34x, 9600 baud 8N1'])
    expect(saved('rtu', { ...seventh, name }, { defaultUnit: '8' }).name).toBe(
      'Slave 8, CH34x, 9600 baud 8N1',
    );
});
