import type { KeyboardService } from '../types';

function isShortcut(event: KeyboardEvent): boolean {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
  return !hasModifier && !isTyping && !isDialogOpen;
}

export const keyboard: KeyboardService = {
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
