/** Removes the placeholder of public/index.html. */
export function hideSplashScreen(): void {
  document.getElementById('placeholder')?.remove();
}
