import { user } from '../../../tools/testing/appUser';
import { pressBack } from '../../../tools/testing/backButton';
import { phone } from '../../../tools/testing/phone';

async function unplugWhilePolling() {
  await user.launch();
  await user.addRtu();
  await user.addBlock(0, 1);
  await user.toggle('Polling');
  await user.seesIn('U7.HR0', '1234');
  phone.usb.unplug();
  await user.sees('Drive: Adapter removed');
  await user.sees('Adapter removed');
}

test('after a replug the Poll Table no longer says "Adapter removed", and Retry polls again', async () => {
  await unplugWhilePolling();
  phone.usb.attached = true;
  await user.sees('Adapter attached');
  await user.seesNo('Adapter removed');
  await user.tap('Retry');
  await user.seesNo('not live');
});

test('the Connections row says "Adapter removed" until the replug', async () => {
  await unplugWhilePolling();
  pressBack();
  await user.seesNo('Add block');
  await user.sees('Adapter removed');
  phone.usb.attached = true;
  await user.seesNo('Adapter removed');
});

test('with another adapter attached, the Poll Table points to Edit', async () => {
  await unplugWhilePolling();
  phone.usb.listAdapters = async () => [{ id: '1027:24577:0', name: 'FTDI' }];
  await user.sees('Another adapter is attached');
  await user.tap('Edit');
  await user.sees('CH34x (not attached)');
});
