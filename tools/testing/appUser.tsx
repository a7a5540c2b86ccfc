import { configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import App from '../../App';
import { startSimulator } from '../simulator/server';
import { phone } from './phone';

configure({ asyncUtilTimeout: 15_000 });

// Replies come from real sockets at any time, so no test could wrap them in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const simulators = [];
let app = null;
afterEach(async () => {
  app?.unmount();
  app = null;
  await Promise.all(simulators.splice(0).map((simulator) => simulator.stop()));
});

const last = async (query) => (await query).at(-1);

export const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Throws a plain error: a failed query or matcher prints the whole tree, which is slow to do at every try. */
const eventually = (what, find) =>
  waitFor(() => {
    const found = find();
    if (!found) throw new Error(`Never saw ${what}`);
    return found;
  });

/** Works the app's screens as a person would. The last match is the topmost dialog's. */
export const user = {
  async startDevice(port, host) {
    simulators.push(await startSimulator(port, host));
    return simulators.at(-1);
  },
  async launch(expected = 'No connections yet') {
    app?.unmount();
    if (app) await phone.endRuntime();
    app = render(<App />);
    await user.sees(expected);
  },
  sees: (text) => last(screen.findAllByText(text)),
  seesIn: (testID, text) =>
    eventually(
      `${text} in ${testID}`,
      () => screen.queryAllByTestId(testID).flatMap((part) => within(part).queryAllByText(text))[0],
    ),
  seesNo: (text) => eventually(`the end of ${text}`, () => screen.queryAllByText(text).length === 0),
  field: (label) => screen.getAllByLabelText(label).at(-1),
  counter: (name) => Number(textOf(screen.getByTestId(name)).split(' ')[1]),

  async tap(name) {
    const enabledButton = () => {
      const button = screen.queryAllByLabelText(name).at(-1);
      return !button?.props.accessibilityState?.disabled && button;
    };
    fireEvent.press(await eventually(`the button ${name}`, enabledButton));
  },
  pick: async (name) => fireEvent.press(await screen.findByRole('menuitem', { name })),
  tapRow: async (key) => fireEvent.press(await screen.findByTestId(key)),
  longPressRow: async (key) => fireEvent(await screen.findByTestId(key), 'longPress'),
  async toggle(label) {
    const control = await screen.findByLabelText(label);
    fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  },
  async fill(fields) {
    for (const [label, value] of Object.entries(fields))
      fireEvent.changeText(await last(screen.findAllByLabelText(label)), String(value));
  },
  async choose(label, choice) {
    fireEvent.press(await screen.findByTestId(`${label} list`));
    fireEvent.press(await screen.findByLabelText(choice));
  },
  async save() {
    await user.tap('Save');
    await user.seesNo('Save');
  },

  /** Ends in the new connection's Poll Table. */
  async addTcp(port, fields = {}) {
    await user.tap('Add TCP');
    await user.fill({ Name: 'Meter', Host: '127.0.0.1', Port: port, ...fields });
    await user.save();
    fireEvent.press(await user.sees('Meter'));
  },
  /** Ends in the Poll Table of a connection to the simulated slave. */
  async addRtu() {
    await user.tap('Add RTU');
    await user.sees('CH340 (simulated)');
    await user.fill({ Name: 'Drive', 'Baud rate': 19200, 'Default slave ID': 7 });
    await user.save();
    fireEvent.press(await user.sees('Drive'));
  },
  async addBlock(start, quantity, choices = {}) {
    await user.tap('Add block');
    for (const [label, choice] of Object.entries(choices)) await user.choose(label, choice);
    await user.fill({ 'Start address': start, Quantity: quantity });
    await user.save();
  },
  async setInterval(ms) {
    await user.tap(/^Poll interval/);
    await user.fill({ 'Poll interval': ms });
    await user.save();
  },
  /** From a fresh install to a running poll of one block. */
  async pollDevice(start, quantity, choices) {
    const simulator = await user.startDevice();
    await user.launch();
    await user.addTcp(simulator.port);
    await user.addBlock(start, quantity, choices);
    await user.setInterval(200);
    await user.toggle('Polling');
    return simulator;
  },
  async reviewWrite(key, value) {
    await user.longPressRow(key);
    await user.fill({ Value: value });
    await user.tap('Review');
  },
  async sharedFile() {
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    return Buffer.from(new File(phone.shared[0].uri).bytesSync());
  },
};
