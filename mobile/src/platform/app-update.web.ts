/** Reloads the page, which fetches the deployed bundle. */
export async function startAppUpdate(): Promise<void> {
  window.location.reload();
}
