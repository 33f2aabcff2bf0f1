import { screen } from '@testing-library/react-native';

// Testing Library normalizes no-break spaces, so names are written with plain ones.
export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });
export const getRadio = (name) => screen.getByRole('radio', { name });
export const getField = (label) => screen.getByLabelText(label);

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join(' ');
}

const getAccessibleName = (element) =>
  (element.props.accessibilityLabel ?? getText(element)).replace(/\s+/g, ' ').trim();

/** In display order. */
export const getButtonNames = () => screen.getAllByRole('button').map(getAccessibleName);
