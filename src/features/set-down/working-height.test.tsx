import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { convertHeightToY } from './chart/chart-scale';
import { retypeKeys } from '../../../test/support/input-events';
import { createJob, dragHeightRule, openTab } from '../../../test/support/screen-flows';
import {
  getButton,
  getRankedRow,
  listErrorMessages,
  listRankedRows,
  queryButton,
} from '../../../test/support/screen-queries';
import { waitUntilIdle } from '../../../test/support/start-app';
import { READY_JOB, startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const HEIGHT_LABEL = 'Working height in metres';

/** One event of a drag. `fireGestureHandler` always ends the gesture, so it cannot pause one. */
function emitRuleEvent(height_m, stateChange) {
  const eventName = stateChange ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  DeviceEventEmitter.emit(eventName, {
    handlerTag: getByGestureTestId('height-rule-pan').handlerTag,
    absoluteY: convertHeightToY(height_m),
    state: State.ACTIVE,
    ...stateChange,
  });
}

async function sendRuleEvent(height_m, stateChange) {
  await act(async () => emitRuleEvent(height_m, stateChange));
  await waitUntilIdle();
}

async function beginDrag(height_m) {
  await sendRuleEvent(height_m, { oldState: State.UNDETERMINED, state: State.BEGAN });
  await sendRuleEvent(height_m, { oldState: State.BEGAN, state: State.ACTIVE });
}

async function sendRuleAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

async function blurHeightField() {
  fireEvent(screen.getByLabelText(HEIGHT_LABEL), 'blur');
  await waitUntilIdle();
}

async function getStoredHeight(device) {
  return (await getOnlyRecord(device)).job.height_m;
}

describe('dragging the rule', () => {
  it('re-ranks the list before the release', async () => {
    const device = await startAppWithJob();
    await beginDrag(2.8);
    await sendRuleEvent(9);

    expect(listRankedRows()[0].name).toBe('Alloy tower (narrow)');
    expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveDisplayValue('9.0');
    expect(await getStoredHeight(device)).toBe(2.8);
  });

  it('acts on only the last of the steps that queue up while JavaScript is busy', async () => {
    const device = await startAppWithJob();
    await beginDrag(2.8);
    const playFeedback = jest.spyOn(device.services.haptics, 'playFeedback');
    await act(async () => [4, 5, 9].forEach((height_m) => emitRuleEvent(height_m)));
    await waitUntilIdle();

    expect(playFeedback).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveDisplayValue('9.0');
  });

  it('writes height_m once, on release', async () => {
    const device = await startAppWithJob();
    const saveJob = jest.spyOn(device.stores.jobStore, 'saveJob');
    await beginDrag(2.8);
    await sendRuleEvent(5);
    await sendRuleEvent(9);
    await sendRuleEvent(9, { oldState: State.ACTIVE, state: State.END });

    expect(saveJob.mock.calls).toMatchObject([[{ height_m: 9 }]]);
  });

  it('shows the toast and ranks the saved height again when the write fails', async () => {
    const device = await startAppWithJob();
    device.stores.failNextWrite();
    await dragHeightRule(2.8, 9);

    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveDisplayValue('2.8');
    expect(listRankedRows()[0].name).toBe('Podium step');
  });

  it('returns a Ready job to Draft with a toast', async () => {
    const device = await startAppWithJob(READY_JOB);
    await dragHeightRule(2.8, 3);

    expect((await getOnlyRecord(device)).job.status).toBe('Draft');
    expect(device.toasts).toEqual([expect.stringContaining('back to Draft')]);
  });

  it('keeps a job Ready when the release is at the saved height', async () => {
    const device = await startAppWithJob(READY_JOB);
    await dragHeightRule(2.8, 9, 2.8);

    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });
});

describe('typing a height', () => {
  it('saves "2.8", typed key by key, on blur', async () => {
    const device = await startAppWithJob({ job: { height_m: 9 } });
    await retypeKeys(HEIGHT_LABEL, '2.8');
    await blurHeightField();

    expect(await getStoredHeight(device)).toBe(2.8);
  });

  it('saves "1,5" as 1.5 when the tab changes while the field has focus', async () => {
    const device = await startAppWithJob();
    await retypeKeys(HEIGHT_LABEL, '1,5');
    await openTab('Settings');

    expect(await getStoredHeight(device)).toBe(1.5);
  });

  it('refuses "31" with its reason, and does not save its valid prefix', async () => {
    const device = await startAppWithJob();
    await retypeKeys(HEIGHT_LABEL, '31');
    await blurHeightField();

    expect(listErrorMessages()).toEqual(['Too high. Enter 0.5 to 30 m.']);
    expect(await getStoredHeight(device)).toBe(2.8);
  });

  it('does not show a refused entry on the next job', async () => {
    await startAppWithJob();
    await retypeKeys(HEIGHT_LABEL, '31');
    await blurHeightField();
    await createJob({ label: 'Bay 2', height: '2.8' });

    expect(listErrorMessages()).toEqual([]);
  });
});

it('counts every tap of a stepper, also before the previous write has finished', async () => {
  const device = await startAppWithJob();
  const button = getButton('Increase height');
  for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(button);
  await waitUntilIdle();

  expect(await getStoredHeight(device)).toBe(3.1);
});

describe('with a screen reader', () => {
  it('steps the rule by 0.1 m on increment and decrement', async () => {
    const device = await startAppWithJob();
    await sendRuleAction('increment');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2.9 metres' });

    await sendRuleAction('decrement');
    await sendRuleAction('decrement');
    expect(await getStoredHeight(device)).toBe(2.7);
  });

  it('announces the top method only when it changes', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await startAppWithJob();
    await dragHeightRule(2.8, 2.9);
    await dragHeightRule(2.9, 9);
    await dragHeightRule(9, 30);

    expect(announce.mock.calls.flat()).toEqual([
      'Top method: Alloy tower (narrow), Check',
      'No method suits this job',
    ]);
  });
});

describe('on a Tagged job', () => {
  it('says that it is read-only and offers no editing control', async () => {
    await startAppWithJob(TAGGED_JOB);

    expect(screen.getByText(/tagged and read-only/)).toBeVisible();
    expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveProp('readOnly', true);
    expect(queryButton('Increase height')).not.toBeOnTheScreen();
    expect(queryButton('Edit job')).not.toBeOnTheScreen();
  });

  it('shows that its tag has expired', async () => {
    await startAppWithJob({ ...TAGGED_JOB, tag: { ...TAGGED_JOB.tag, validUntil: 0 } });

    expect(screen.getByText('Expired')).toBeVisible();
  });

  it('ignores a drag and a screen-reader action', async () => {
    const device = await startAppWithJob(TAGGED_JOB);
    await dragHeightRule(2.8, 9);
    await sendRuleAction('increment');

    expect(getRankedRow('Podium step')?.flag).toBe('Go');
    expect(await getStoredHeight(device)).toBe(2.8);
    expect(device.toasts).toEqual([]);
  });
});
