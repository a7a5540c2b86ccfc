import { BackHandler } from 'react-native';

const backHandlers = [];
BackHandler.addEventListener = (_, handler) => {
  backHandlers.unshift(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
};

export const pressBack = () => backHandlers.some((handler) => handler());
