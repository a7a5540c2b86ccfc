import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { reportText } from './reportText';

/** Polls simulated devices through the whole stack, and reads the report that Share would send. */
async function polling(blocks, settings = {}) {
  const app = await pausedApp();
  const meter = await app.connect(tcpSettings(502, { timeoutMs: 200, ...settings }), blocks);
  return {
    network: app.at(502),
    async reportAfter(ms) {
      void meter.session.start();
      await app.clock.advance(ms);
      const { traffic } = meter.session;
      return reportText({
        connection: meter.connection(),
        traffic,
        cycle: null,
        frames: traffic.frames(),
        at: 0,
      });
    },
  };
}

const findingsIn = (report) => report.split('\n\n')[1];

test('a dead unit is named beside a unit that was late once, and is seen to recover', async () => {
  const { network, reportAfter } = await polling([range(0, 2), range(0, 2, { unitId: 2 })]);
  network.tcp.lateMs = 250;
  network.tcp.script.push('late');
  expect(findingsIn(await reportAfter(2000))).toMatch(/^Unit 1: Recovered.*\n.*raise the timeout/);
  network.tcp.chooseFault = ({ unitId }) => (unitId === 2 ? 'drop' : null);
  const report = await reportAfter(3000);
  expect(findingsIn(report)).toMatch(/^Unit 2: Timeout: no reply.*\n {2}As it answered before/);
  expect(report).toMatch(/^Unit 1: TX \d+ · RX \d+ · ERR 1 /m);
  network.tcp.chooseFault = () => null;
  expect(findingsIn(await reportAfter(15_000))).toMatch(/^Unit 2: Recovered/m);
});

test.each([300, 500])('a device that takes %i ms gets the same advice at any moment', async (lateMs) => {
  const { network, reportAfter } = await polling([range(0, 2), range(10, 2)]);
  Object.assign(network.tcp, { lateMs, chooseFault: () => 'late' });
  await reportAfter(lateMs + 100);
  for (let turn = 0; turn < 40; turn++)
    expect(findingsIn(await reportAfter(70))).toMatch(/raise the timeout/);
});

test.each([
  ['id-zero', /Transaction id mismatch.*\n.*id 0/],
  ['id-previous', /Transaction id mismatch.*\n.*previous request/],
  ['twice-the-bytes', /Length error.*\n.*32 bits at each address/],
  ['not-modbus', /^Not Modbus.*\n.*Something else answers/],
  ['flood', /^Not Modbus.*\n.*Something else answers/],
  ['truncated', /cut off.*\n.*began and never ended/],
])('a device with the steady fault %s is told apart from a silent one', async (fault, finding) => {
  const { network, reportAfter } = await polling([range(0, 2)]);
  network.tcp.chooseFault = () => fault;
  expect(findingsIn(await reportAfter(3000))).toMatch(finding);
});

test('a silent slave gets a word on baud rate, parity and wiring, and its frames are read as RTU', async () => {
  const { reportAfter } = await polling([range(0, 2, { unitId: 99 })], { target: RTU_TARGET });
  const report = await reportAfter(3000);
  expect(findingsIn(report)).toMatch(/^Slave 99: Timeout: no reply.*\n.*baud rate, parity and A\/B wiring/);
  expect(report).toContain('→ unit 99, FC03, address 0, quantity 2');
  expect(report).toContain('→ Check read: unit 99');
});
