import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** react-native-web logs this for each listener of Android's back button. */
const BACK_HANDLER_MESSAGE = /^BackHandler is not supported on web/;

/** Collects console errors and warnings, uncaught errors and requests to other hosts. */
export class PageProblems {
  private readonly descriptions: string[] = [];
  private readonly expectedPatterns = [BACK_HANDLER_MESSAGE];

  constructor(private readonly previewUrl: string) {}

  addDevice(context: BrowserContext): void {
    context.on('console', message => this.recordMessage(message));
    context.on('weberror', webError => {
      const error = webError.error();
      this.descriptions.push(error.stack ?? error.message);
    });
    context.on('request', request => {
      if (new URL(request.url()).origin !== this.previewUrl) {
        this.descriptions.push(`request to another host: ${request.url()}`);
      }
    });
  }

  /** For a test that causes the problem on purpose. */
  allow(pattern: RegExp): void {
    this.expectedPatterns.push(pattern);
  }

  listUnexpected(): string[] {
    return this.descriptions.filter(description =>
      this.expectedPatterns.every(pattern => !pattern.test(description)),
    );
  }

  private recordMessage(message: ConsoleMessage): void {
    // Chromium itself logs each refused or failed API request.
    const isApiFailure = message
      .location()
      .url.startsWith(`${this.previewUrl}/api/`);
    if (['error', 'warning'].includes(message.type()) && !isApiFailure) {
      this.descriptions.push(message.text());
    }
  }
}
