import assert from 'node:assert/strict';

import { mbpoll } from '../tools/checks/interop/programs';
import { DRIVE, DRIVE_NAMES, SimulatedDrive } from '../tools/simulator/devices/drive';
import { check } from './check';

const rowOf = (register) => `U1.HR${DRIVE[register]}`;

/** Starts while polling the drive, with the names of one register typed in. */
function checkDrive(name, [register, kind], steps) {
  check(name, { start: DRIVE.control, quantity: 7 }, async (user, simulator) => {
    const drive = new SimulatedDrive();
    simulator.tcp.deviceAt = () => drive;
    if (register) {
      await user.byId(rowOf(register)).click();
      await user.tap('More');
      await user.choose('Show as', kind);
      await user.fill({ Names: DRIVE_NAMES[register] });
      await user.save();
    }
    await steps(user, drive, simulator.port);
  });
}

checkDrive('a drive’s status is read by its bit names', ['status', 'Bits'], async (user, drive) => {
  await user.seesIn(rowOf('status'), '0x0105 Ready, Running, At reference');
  await user.byId(rowOf('status')).click();
  drive.isTripped = true;
  await user.page.getByLabel('Bit 3 Fault: 1').waitFor();
  await user.seesIn('Raw words', '0x0008');
});

checkDrive('bit 11 is set in three taps, and no other', ['control', 'Bits'], async (user, _, port) => {
  const settings = () => mbpoll(port, `-t 4:hex -r ${DRIVE.control} -c 2`);
  assert.deepEqual(await settings(), [0x000f, 425]);
  const taps = await user.countTaps(async () => {
    await user.byId(rowOf('control')).click();
    await user.tap('Bit 11 Remote: 0');
    await user.sees('bit 11: 0 → 1, 0x000F → 0x080F');
    await user.tap('Confirm write');
    await user.sees('Write done');
  });
  assert.deepEqual([taps, await settings()], [3, [0x080f, 425]]);
});

checkDrive(
  'a word that changes under the confirmation is confirmed anew',
  ['control', 'Bits'],
  async (user, drive) => {
    await user.byId(rowOf('control')).click();
    await user.tap('Bit 11 Remote: 0');
    await user.sees('bit 11: 0 → 1, 0x000F → 0x080F');
    drive.holding[DRIVE.control] = 0x000e;
    await user.tap('Confirm write');
    await user.sees('bit 11: 0 → 1, 0x000E → 0x080E');
    drive.holding[DRIVE.control] = 0x0800;
    await user.tap('Confirm write');
    await user.sees(/^Bit 11 is already 1/);
    assert.equal(drive.holding[DRIVE.control], 0x0800);
  },
);

checkDrive(
  'a CDAB float’s mode is found in three taps, and a name written',
  ['direction', 'Named values'],
  async (user) => {
    const taps = await user.countTaps(async () => {
      await user.byId(rowOf('output')).click();
      await user.choose('Display mode', '42.5');
    });
    assert.equal(taps, 3);
    await user.sees('32-bit float CDAB');
    await user.tap('Save and next');
    await user.seesIn('Last', '0 Forward');
    await user.tap('Write');
    await user.text('1 Reverse').click();
    await user.tap('Review');
    await user.seesIn('New value', '1 Reverse');
    await user.tap('Confirm write');
    await user.seesIn('Last', '1 Reverse');
    await user.back();
    await user.seesIn(rowOf('output'), '-42.5');
  },
);

checkDrive('a mode for the whole block is offered only where its values start', [], async (user) => {
  await user.byId(rowOf('reference')).click();
  await user.tap('Display mode');
  await user.toggle('For the whole block');
  assert.ok(await user.page.getByRole('radio', { name: '32-bit float CDAB' }).isDisabled());
  await user.text('16-bit hex').click();
  await user.save();
  await user.seesIn(rowOf('control'), '0x000F');
});

checkDrive('all ones is a value until the user marks it as not available', [], async (user, drive) => {
  drive.holding[DRIVE.direction] = 0xffff;
  await user.seesIn(rowOf('direction'), '65535');
  await user.byId(rowOf('direction')).click();
  await user.tap('Mark as not available');
  await user.save();
  await user.seesIn(rowOf('direction'), 'n/a');
});

checkDrive('saving asks before a kind drops a formula', [], async (user) => {
  await user.editRegister(rowOf('reference'), { Formula: 'x/10', Unit: 'Hz' });
  await user.byId(rowOf('reference')).click();
  await user.tap('More');
  await user.choose('Show as', 'Bits');
  await user.tap('Save');
  await user.sees(/Unit: Hz\sFormula: x\/10/);
  await user.tap('Cancel');
  await user.choose('Show as', 'Named values');
  await user.save();
  await user.seesIn(rowOf('reference'), '42.5 Hz');
});

checkDrive('Save and next keeps to the rows that the table lists', [], async (user) => {
  await user.editRegister(rowOf('control'), { Alias: 'Control word' });
  await user.editRegister(rowOf('status'), { Alias: 'Status word' });
  await user.tap(/^Search/);
  await user.page.keyboard.type('word');
  await user.byId(rowOf('control')).click();
  await user.tap('Save and next');
  await user.seesIn('Raw words', '0x0105');
  assert.equal(await user.text('Save and next').count(), 0);
});
