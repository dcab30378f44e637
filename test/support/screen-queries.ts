import { screen } from '@testing-library/react-native';

export type AccessibleName = string | RegExp;

export const RANKED_ROW_LABEL = /^Rank \d+,/;

export function getButton(name: AccessibleName) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: AccessibleName) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: AccessibleName) {
  return screen.getByRole('radio', { name });
}

/** The row or cell that holds a figure's label and value. */
export function getFigure(label: string) {
  let element = screen.getByText(label);
  while (element.parent && !(element.props.accessible && String(element.type) === 'View'))
    element = element.parent;
  return element;
}

/** The inline errors, from top to bottom. */
export function listErrorMessages(): string[] {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}

/** The visible rows of Set-Down, parsed from their accessibility labels. */
export function listRankedRows() {
  return screen.getAllByLabelText(RANKED_ROW_LABEL).map((row) => {
    const [rank, name, flag, ...details] = row.props.accessibilityLabel.split(', ');
    return { rank: Number(rank.replace('Rank ', '')), name, flag, details: details.join(', ') };
  });
}

export function getRankedRow(methodName: string) {
  return listRankedRows().find(({ name }) => name === methodName);
}
