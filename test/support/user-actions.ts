import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { convertHeightToY } from '@/features/set-down/chart/chart-scale';

import { waitUntilIdle } from './start-app';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export async function pressButton(name: Name) {
  fireEvent.press(getButton(name));
  await waitUntilIdle();
}

export async function selectRadio(name: Name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await waitUntilIdle();
}

/** Replaces the field's text and leaves it focused. */
export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function openTab(title: string) {
  fireEvent.press(screen.getByLabelText(`${title} tab`));
  await waitUntilIdle();
}

/** Sends one whole gesture: it begins at the first event, and moves through the others. */
export async function fireGesture(testId: string, [first, ...moves]: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...first },
      { state: State.ACTIVE, ...first },
      ...moves,
      { state: State.END, ...(moves.at(-1) ?? first) },
    ]);
  });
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
  fireEvent.press(screen.getByRole('radio', { name: duty }));
  fireEvent.press(getButton(task));
  await selectRadio(ground);
}

export async function createJob(details?: Parameters<typeof fillJobForm>[0]) {
  await pressButton('New Job');
  await fillJobForm(details);
  await pressButton('Save');
}

/** The visible rows of Set-Down, parsed from what a screen reader says. */
export function listRankedRows() {
  return screen.getAllByLabelText(/^Rank \d+,/).map((row) => {
    const [rank, name, flag, ...details] = row.props.accessibilityLabel.split(', ');
    return { rank: Number(rank.replace('Rank ', '')), name, flag, details: details.join(', ') };
  });
}

export function getRankedRow(methodName: string) {
  return listRankedRows().find(({ name }) => name === methodName);
}

export async function openMethod(methodName: string) {
  const index = listRankedRows().findIndex(({ name }) => name === methodName);
  fireEvent.press(screen.getAllByLabelText(/^Rank \d+,/)[index]);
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
