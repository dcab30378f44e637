import { act, renderHook } from '@testing-library/react-native';

import { RuleError } from '@/domain/rule-error';

import { SAVE_FAILED_MESSAGE } from './error-message';
import { ServicesContext } from './services-context';
import { useCommand } from './use-command';
import { createFakeDevice } from '../../test/fakes/fake-device';

jest.useFakeTimers();

function renderCommand(execute) {
  const { services, toasts } = createFakeDevice();
  const { result } = renderHook(() => useCommand(execute), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  function runAfterDelay(delay_ms = 0) {
    act(() => jest.advanceTimersByTime(delay_ms));
    return act(async () => void result.current.run());
  }
  return { result, toasts, runAfterDelay };
}

it('ignores a run while another is pending', async () => {
  const execute = jest.fn(() => new Promise(() => {}));
  const { result, runAfterDelay } = renderCommand(execute);
  await runAfterDelay();
  await runAfterDelay(5000);

  expect(execute).toHaveBeenCalledTimes(1);
  expect(result.current.isPending).toBe(true);
});

it.each([
  [1, 150],
  [2, 1000],
])(
  'has a run count of %p when run again %p ms after a success',
  async (expectedCount, delay_ms) => {
    const execute = jest.fn(async () => {});
    const { runAfterDelay } = renderCommand(execute);
    await runAfterDelay();
    await runAfterDelay(delay_ms);

    expect(execute).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  [SAVE_FAILED_MESSAGE, new Error('SQLITE_FULL')],
  ['This job has been deleted.', new RuleError('JobNotFound', 'no job with id job-1')],
])('shows %p as a toast and as errorMessage for %p', async (expected, error) => {
  const { result, toasts, runAfterDelay } = renderCommand(() => Promise.reject(error));
  await runAfterDelay();

  expect(toasts).toEqual([expected]);
  expect(result.current).toMatchObject({ isPending: false, errorMessage: expected });
});

it('accepts an immediate retry after a failure, and clears errorMessage', async () => {
  const execute = jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const { result, runAfterDelay } = renderCommand(execute);
  await runAfterDelay();
  await runAfterDelay();

  expect(execute).toHaveBeenCalledTimes(2);
  expect(result.current.errorMessage).toBeNull();
});
