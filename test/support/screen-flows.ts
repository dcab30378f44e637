import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { convertHeightToY } from '@/features/set-down/chart/chart-scale';

import { fireGesture, pressButton, selectRadio } from './input-events';
import { getButton, getRadio, listRankedRows, RANKED_ROW_LABEL } from './screen-queries';
import { waitUntilIdle } from './start-app';

export async function openUrl(url: string) {
  act(() => router.navigate(url));
  await waitUntilIdle();
}

export async function openTab(title: string) {
  fireEvent.press(screen.getByLabelText(`${title} tab`));
  await waitUntilIdle();
}

export function dragHeightRule(...heights_m: number[]) {
  return fireGesture(
    'height-rule-pan',
    heights_m.map((height_m) => ({ absoluteY: convertHeightToY(height_m) })),
  );
}

export async function fillJobForm({
  label = 'Unit 4 soffit',
  height = '2.8',
  duty = 'Light',
  task = 'Painting/Finishing',
  ground = 'Concrete slab',
} = {}) {
  fireEvent.changeText(screen.getByLabelText('Site label'), label);
  fireEvent.changeText(screen.getByLabelText('Working height'), height);
  fireEvent.press(getRadio(duty));
  fireEvent.press(getButton(task));
  await selectRadio(ground);
}

export async function createJob(details?: Parameters<typeof fillJobForm>[0]) {
  await pressButton('New Job');
  await fillJobForm(details);
  await pressButton('Save');
}

export async function openMethod(methodName: string) {
  const index = listRankedRows().findIndex(({ name }) => name === methodName);
  fireEvent.press(screen.getAllByLabelText(RANKED_ROW_LABEL)[index]);
  await waitUntilIdle();
}

/** `getAnswer` returns the label to press for each item, or null to leave it unanswered. */
export async function answerChecklist(getAnswer: (index: number) => string | null = () => 'Pass') {
  const items = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.role === 'radiogroup',
  );
  items.forEach((item, index) => {
    const label = getAnswer(index);
    if (label) fireEvent.press(within(item).getByLabelText(label));
  });
  await waitUntilIdle();
}

/** From Set-Down to the Tag Detail of a Ready job, for a method that needs no pads. */
export async function selectAndInspect(methodName: string) {
  await openMethod(methodName);
  await pressButton('Select for Job');
  await pressButton(/^Inspect step/);
  await answerChecklist();
  await pressButton('Submit');
  await pressButton('Go to tag');
}
