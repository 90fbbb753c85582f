import { screen } from '@testing-library/react-native';

const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

/** Returns the labels of the elements that `performAction` renders. Every render gives an element new props. */
export async function listRerenderedLabels(performAction) {
  const previousProps = new Set(screen.getAllByLabelText(/./).map(({ props }) => props));
  await performAction();
  return screen
    .getAllByLabelText(/./)
    .filter(({ props }) => !previousProps.has(props))
    .map(getLabel);
}
