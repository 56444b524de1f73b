import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** For the unit suite, which cannot load Testing Library's version because it imports React Native. */
export function renderHook(useHook, initialArgument) {
  const results = [];
  function Probe({ argument }) {
    results.push(useHook(argument));
    return null;
  }
  let renderer;
  act(() => {
    renderer = create(createElement(Probe, { argument: initialArgument }));
  });
  return {
    getResult: () => results.at(-1),
    rerender: argument => act(() => renderer.update(createElement(Probe, { argument }))),
    unmount: () => act(() => renderer.unmount()),
  };
}
