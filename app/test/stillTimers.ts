// On real timers, a debounce or a list's batching updates the screen whenever it falls due, which depends on
// the machine's load. These move only while a test waits for something.
beforeEach(() => jest.useFakeTimers());
