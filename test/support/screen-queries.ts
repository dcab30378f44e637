import { screen } from '@testing-library/react-native';

/** The row or cell that holds a figure's label and value. */
export function getFigure(label: string) {
  let element = screen.getByText(label);
  while (element.parent && !(element.props.accessible && String(element.type) === 'View'))
    element = element.parent;
  return element;
}

export function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

/** The inline errors, from top to bottom. */
export function listErrorMessages(): string[] {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}
