/* global document */
// Runs before the first paint, so that the page has the chosen theme while the app loads.
document.documentElement.style.colorScheme = localStorage.getItem('mynah.color-scheme') ?? '';
