import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { listSeriousViolations } from '../interactions';
import { FINDINGS_PATH, OUTPUT_DIRECTORY, VIEWPORTS } from './environment';

const ACTION_TIMEOUT_MS = 15_000;
const NETWORK_IDLE_MS = 150;
/** Chromium's own messages for the failed requests of the error and offline states. */
const INJECTED_FAILURE_PATTERN =
  /status of 503|ERR_INTERNET_DISCONNECTED|WebSocket is closed before the connection/;

function storeSession(session) {
  localStorage.setItem('baylight.session', JSON.stringify({ state: { session }, version: 1 }));
}

function pushHistoryEntry(url) {
  history.pushState(null, '', url);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function waitForPaint() {
  await document.fonts.ready;
  // Deferred content, such as a sheet's, is mounted before the main thread becomes idle.
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Drives one page, which consecutive screens with the same account and API override share. */
export class AppDriver {
  page;
  #browser;
  #pageKey;
  #screen;
  #pendingRequests = new Set();
  #lastResponseTime = 0;

  constructor(browser) {
    this.#browser = browser;
  }

  async preparePage(screen, overrideApi?) {
    this.#screen = screen;
    const pageKey = `${screen.account} ${overrideApi?.name}`;
    if (pageKey === this.#pageKey) {
      return;
    }
    await this.closePage();
    this.#pageKey = pageKey;
    this.page = await (await this.#browser.newContext({ reducedMotion: 'reduce' })).newPage();
    this.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    this.#observePage();
    const sessions = JSON.parse(process.env.SCREENSHOT_SESSIONS);
    await this.page.addInitScript(storeSession, sessions[screen.account] ?? null);
    await overrideApi?.(this.page);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
    await this.waitUntilIdle();
  }

  async closePage() {
    await this.page?.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page?.context().close();
    this.#pendingRequests.clear();
  }

  /** Navigates without a reload. A unique URL makes the navigator remount every screen. */
  async navigateToScreen() {
    const parameters = JSON.parse(process.env.SCREENSHOT_PATH_PARAMETERS);
    const path = this.#screen.path.replace(/:(\w+)/g, (_match, name) => parameters[name]);
    const url = new URL(path, this.page.url());
    url.searchParams.set('navigationId', randomUUID());
    await this.page.evaluate(pushHistoryEntry, url.href);
  }

  async openScreen(screen, overrideApi?) {
    await this.preparePage(screen, overrideApi);
    await this.navigateToScreen();
    await this.waitUntilIdle();
    const { page } = this;
    const fileChooser = screen.csv && page.waitForEvent('filechooser');
    for (const name of screen.taps ?? []) {
      const options = { name, exact: true };
      await page
        .getByRole('button', options)
        .or(page.getByRole('radio', options))
        .or(page.getByRole('tab', options))
        .last()
        .click();
      await this.waitUntilIdle();
      if (fileChooser && name === 'Choose a file') {
        const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(screen.csv) };
        await (await fileChooser).setFiles(file);
        await page.getByRole('button', { name: 'Change file' }).waitFor();
        await this.waitUntilIdle();
      }
    }
  }

  async waitUntilIdle() {
    const startTime = Date.now();
    const measureIdleTime = async () => {
      // Rendering a response can start further requests, such as those for fonts and photos.
      await this.page.evaluate(waitForPaint);
      const idleStartTime = Math.max(startTime, this.#lastResponseTime);
      return this.#pendingRequests.size > 0 ? 0 : Date.now() - idleStartTime;
    };
    await expect
      .poll(measureIdleTime, { intervals: [50], timeout: ACTION_TIMEOUT_MS })
      .toBeGreaterThan(NETWORK_IDLE_MS);
  }

  async saveScreenshot(state) {
    await this.page.evaluate(waitForPaint);
    await this.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${this.#screen.name}.${state}.png` });
  }

  async auditAccessibility(state) {
    for (const { id, elements } of await listSeriousViolations(this.page)) {
      this.#recordFinding(`(${state}) axe ${id}: ${elements.join(' ')}`);
    }
  }

  async captureState(state) {
    await this.saveScreenshot(state);
    await this.auditAccessibility(state);
  }

  async captureViewport(viewportName) {
    await this.page.setViewportSize(VIEWPORTS[viewportName]);
    await this.waitUntilIdle();
    await this.saveScreenshot(viewportName);
    await this.page.setViewportSize(VIEWPORTS.phone);
  }

  #recordFinding(text) {
    appendFileSync(FINDINGS_PATH, `${this.#screen.name} ${text}\n`);
  }

  #observePage() {
    const completeRequest = (request) => {
      this.#pendingRequests.delete(request);
      this.#lastResponseTime = Date.now();
    };
    this.page.on('request', (request) => this.#pendingRequests.add(request));
    this.page.on('requestfinished', completeRequest);
    this.page.on('requestfailed', completeRequest);
    this.page.on('pageerror', (error) => this.#recordFinding(`uncaught error: ${error.message}`));
    this.page.on('console', (message) => {
      const expectedPattern = this.#screen.expectedConsolePattern ?? INJECTED_FAILURE_PATTERN;
      if (['error', 'warning'].includes(message.type()) && !expectedPattern.test(message.text())) {
        this.#recordFinding(`console ${message.type()}: ${message.text()}`);
      }
    });
  }
}
