import type { KeyboardService } from '../types';

function isShortcut(event: KeyboardEvent): boolean {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
  return !hasModifier && !isTyping && !isDialogOpen;
}

// react-native-web presses a button with Space or Enter, but other roles with Enter only.
function pressChoiceOnSpace(event: KeyboardEvent): void {
  const { code, target, repeat } = event;
  if (
    code === 'Space' &&
    target instanceof HTMLElement &&
    target.matches('[role=checkbox], [role=radio], [role=switch]')
  ) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}

export const keyboard: KeyboardService = {
  enableSpaceOnChoices() {
    window.addEventListener('keydown', pressChoiceOnSpace);
    return () => window.removeEventListener('keydown', pressChoiceOnSpace);
  },
  subscribe(code, listener) {
    // `code` names the physical key, so a shortcut also works on the Thai layout.
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.code === code && isShortcut(event)) {
        event.preventDefault();
        if (!event.repeat) {
          listener();
        }
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
};
