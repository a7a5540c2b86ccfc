import assert from 'node:assert/strict';

import { startConverter } from '../tools/simulator/server';
import { check } from './check';

/** The converter's slave is unit 7. */
const withConverter = (steps) => async (user) => {
  const converter = await startConverter();
  await steps(user, converter).finally(converter.stop);
};

check(
  'a poll of a serial converter offers RTU over TCP, and keeps it only on an answer',
  null,
  withConverter(async (user, { port, tcp: { bus } }) => {
    await user.addTcp('Converter', port, { 'Default unit ID': 3 });
    await user.addBlock({ start: 0, quantity: 2 });
    await user.toggle('Polling');
    await user.tap('Try RTU over TCP');
    await user.sees('Unit 3 did not answer RTU over TCP either.');
    bus.unitId = 3;
    await user.doubleTap(user.text('Try RTU over TCP'));
    await user.seesIn('U3.HR0', '1234');
    await user.sees(`127.0.0.1:${port}, RTU over TCP`);
    assert.equal(await user.text('Try RTU over TCP').count(), 0);
  }),
);

check(
  'a scan hit that answers RTU over TCP prefills that framing',
  null,
  withConverter(async (user, { port }) => {
    await user.tap('TCP Scan');
    await user.fill({ Subnet: '127.0.0.1/32', Ports: port, 'Unit IDs': 7 });
    await user.toggle('Scan');
    await user.tap('Try RTU over TCP');
    await user.save();
    await user.text('Saved').click();
    await user.addBlock({ start: 0, quantity: 1 });
    await user.toggle('Polling');
    await user.seesIn('U7.HR0', '1234');
  }),
);
