import './tcpSocketsNative';

export { default } from 'react-native-tcp-socket';
