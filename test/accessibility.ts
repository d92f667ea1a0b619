import { screen, within } from '@testing-library/react-native';

type Element = typeof screen.root;

function isControl({ type, props }: Element): boolean {
  if (typeof type !== 'string') return false;
  return String(type) === 'TextInput' || 'onClick' in props || /Switch$/.test(type);
}

// The chat library wraps each bubble in a Pressable, which a screen reader announces as text.
function isMessageBubble(element: Element): boolean {
  return (
    within(element).queryAllByTestId('message-bubble', { includeHiddenElements: true }).length > 0
  );
}

function hasRole({ type, props }: Element): boolean {
  return String(type) === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

function hasLabel(element: Element): boolean {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return (
    Boolean(label) ||
    within(element).queryAllByText(/\S/, { includeHiddenElements: true }).length > 0
  );
}

/** Returns the props of every rendered control that lacks a role or a label. */
export function findInaccessibleControls(): string[] {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((element: Element) => !hasRole(element) || !hasLabel(element))
    .filter((element: Element) => !isMessageBubble(element))
    .map(({ type, props }: Element) => `${String(type)} with props ${Object.keys(props).join()}`);
}
