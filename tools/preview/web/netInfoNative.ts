import { DeviceEventEmitter } from 'react-native';

import { NetInfoStandIn } from '../../standIns/netInfo';

const netInfo = new NetInfoStandIn('android', (name, state) => DeviceEventEmitter.emit(name, state));

// To play a lost network from the browser's console or a test.
Object.assign(globalThis, { previewNetwork: netInfo });

export default { ...netInfo, eventEmitter: DeviceEventEmitter };
