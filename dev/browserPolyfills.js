// Makes the browser behave like a phone where react-native-web does not.
import { Appearance, BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// react-native-web has no `findNodeHandle`, so the bottom sheet looks for this method, on inputs too.
HTMLElement.prototype.getScrollableNode = function getScrollableNode() {
  return this;
};

// A phone draws no focus ring around a text input, applies `thumbColor` to a switch that is on, and keeps the
// layout of a covered screen. Without a layout, a virtualized list renders all of its rows.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    input, textarea { outline: none; }
    div:has(+ input[role="switch"]) { background-color: white !important; }
    [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  </style>`,
);

// An empty icon stops the browser from requesting /favicon.ico.
document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">');

Appearance.setColorScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
};

// The Escape key stands in for Android's back button. The newest handler runs first.
const backHandlers = new Set();
BackHandler.addEventListener = (eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};
document.addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') [...backHandlers].reverse().some((handler) => handler());
});
