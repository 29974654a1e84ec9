import { afterAll, vi } from 'vitest';

// Test files share a process, so that libraries load once. Each still gets its own copy of the server's modules.
vi.resetModules();

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
