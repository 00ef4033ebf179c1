/** Makes the browser's scroll bars and pickers follow the chosen appearance. */
export function applyToPlatform(preference) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
