import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { createSampleValues } from '../../dev/sampleData';
import { launchApp, pressControl } from '../support/appDriver';
import { SCREEN_PATHS } from '../support/screenPaths';

const STATE_NAMES_BY_ROLE = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };

function isControl(element) {
  const { onClick, onPress, onChangeText, onAccessibilityAction } = element.props;
  const isInteractive = Boolean(onClick ?? onPress ?? onChangeText ?? onAccessibilityAction);
  return typeof element.type === 'string' && isInteractive && !isHiddenFromAccessibility(element);
}

function describeControl({ type, props }) {
  const role = type === 'TextInput' ? 'textbox' : props.role;
  const stateName = STATE_NAMES_BY_ROLE[role];
  const state = props[`aria-${stateName}`] ?? props.accessibilityState?.[stateName];
  return {
    role,
    label: props['aria-label'] ?? props.accessibilityLabel,
    hasState: !stateName || typeof state === 'boolean',
  };
}

// The only control of About is the native back button.
const SCREENS = Object.entries(SCREEN_PATHS).filter(([name]) => name !== 'About');

test.each(SCREENS)('every control on %s has a role, a label and its state', async (_, steps) => {
  await launchApp({ storedValues: createSampleValues(1) });
  for (const { role, name } of steps) await pressControl(role, name);

  const controls = screen.root.findAll(isControl).map(describeControl);

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label, hasState }) => !role || !label || !hasState)).toEqual([]);
});
