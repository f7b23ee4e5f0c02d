import { createStore } from 'zustand';
import { createPausableStore } from './pausableStore';

function createFixture() {
  const source = createStore(() => 0);
  const store = createPausableStore(source);
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  return { source, store, listener, unsubscribe };
}

test('a running store forwards each change', () => {
  const { source, listener } = createFixture();
  source.setState(1);
  expect(listener.mock.calls).toEqual([[1, 0]]);
});

test('a paused store calls no listener', () => {
  const { source, store, listener } = createFixture();
  store.setPaused(true);
  source.setState(1);
  expect(listener).not.toHaveBeenCalled();
});

test('a paused store returns the current state', () => {
  const { source, store } = createFixture();
  store.setPaused(true);
  source.setState(1);
  expect(store.getState()).toBe(1);
});

test('resuming reports all missed changes as one', () => {
  const { source, store, listener } = createFixture();
  store.setPaused(true);
  source.setState(1);
  source.setState(2);
  store.setPaused(false);
  expect(listener.mock.calls).toEqual([[2, 0]]);
});

test('resuming skips a listener that unsubscribed during the pause', () => {
  const { source, store, listener, unsubscribe } = createFixture();
  store.setPaused(true);
  source.setState(1);
  unsubscribe();
  store.setPaused(false);
  expect(listener).not.toHaveBeenCalled();
});
