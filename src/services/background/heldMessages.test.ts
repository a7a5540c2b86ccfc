import { holdInBackground } from './heldMessages';

let visibility;
let shown;
let messages;

beforeEach(() => {
  visibility = 'background';
  shown = [];
  messages = holdInBackground({ visibility: () => visibility }, (...toast) => shown.push(toast));
});

test('messages from the background and from the return are shown together, once', () => {
  messages.notify('error', 'Log full');
  messages.showHeldMessages();
  visibility = 'active';
  messages.notify('info', 'Resumed');
  expect(shown).toEqual([]);
  messages.showHeldMessages();
  messages.showHeldMessages();
  messages.notify('success', 'Saved');
  expect(shown).toEqual([
    ['error', 'Log full\n\nResumed'],
    ['success', 'Saved'],
  ]);
});

test('a message from start-up waits for the screens', () => {
  visibility = 'active';
  messages.notify('error', 'Closed');
  expect(shown).toEqual([]);
  messages.showHeldMessages();
  expect(shown).toEqual([['error', 'Closed']]);
});

test('a night of messages does not push an error out', () => {
  messages.notify('error', 'Adapter removed');
  for (let gap = 1; gap <= 500; gap++) {
    messages.notify('error', 'Frozen');
    messages.notify('info', `Gap ${gap}`);
  }
  visibility = 'active';
  messages.showHeldMessages();
  expect(shown).toEqual([['error', 'Adapter removed\n\nGap 499\n\nFrozen\n\nGap 500']]);
});
