import Papa from 'papaparse';

import { METER_VALUES, startMeters } from '../../simulator/devices/floatMeter';
import { SimulatedInverter } from '../../simulator/devices/inverter';
import { RegisterDevice } from '../../simulator/devices/registerDevice';
import { runProgram } from '../../testing/commands';

let simulator;
beforeEach(async () => {
  simulator = await startMeters();
});
afterEach(() => simulator.stop());

async function explore(options) {
  const args = [`127.0.0.1:${simulator.port}`, '--timeout', '10000', ...options.split(' ')];
  const result = await runProgram('tools/commands/explore/main.ts', ...args);
  return {
    ...result,
    rows: Papa.parse(result.stdout, { header: true, comments: '#', skipEmptyLines: true }).data,
  };
}

it('prints a meter’s floats, and blocks that it serves', async () => {
  const { code, rows } = await explore('--unit 3 --table ir --range 0-399');
  expect(code).toBe(0);
  expect(rows).toMatchObject(
    METER_VALUES.map(({ address }) => ({
      table: 'IR',
      address: String(address),
      mode: 'float32-abcd',
      unit_id: '3',
    })),
  );
  expect([...new Set(rows.map(({ block }) => block))]).toEqual([
    '0-39',
    '40-47',
    '60-63',
    '80-81',
    '300-303',
  ]);
});

it('says when a device answers everywhere', async () => {
  const device = new RegisterDevice();
  simulator.tcp.deviceAt = () => device;
  const { rows, stderr } = await explore('--table CO --range 0-199');
  expect(rows).toHaveLength(200);
  expect(stderr).toContain('answers everywhere');
  expect(stderr).not.toContain('at most');
});

it('says when it has printed more than a map may hold', async () => {
  const device = new RegisterDevice();
  simulator.tcp.deviceAt = () => device;
  const { rows, stderr } = await explore('--table CO --range 0-20000');
  expect(rows).toHaveLength(20_001);
  expect(stderr).toContain('poll --map take at most 20,000 rows');
});

it('prints the SunSpec map without a range, and names the models that it skips', async () => {
  const inverter = new SimulatedInverter();
  simulator.tcp.deviceAt = () => inverter;
  const { rows, stderr } = await explore('--unit 126');
  expect(rows.find(({ name }) => name === 'AC power')).toMatchObject({ unit: 'W', unit_id: '126' });
  expect(stderr).toContain('Skipped SunSpec model 64001');
});

it('exits 1 if the unit is absent, and 2 at a wrong range', async () => {
  Object.assign(simulator.tcp, { exceptionCode: 0x0b, chooseFault: () => 'exception' });
  expect(await explore('--table HR --range 0-99')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No answer'),
  });
  expect(await explore('--table HR --range 9-1')).toMatchObject({
    code: 2,
    stderr: expect.stringMatching(/^--range/),
  });
});
