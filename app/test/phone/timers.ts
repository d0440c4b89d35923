// Timers end with the app. Jest would let a library's timer outlive its file and fail a test in the next.
const started: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(...call) {
    started.push(Reflect.apply(...call));
    return started.at(-1);
  },
});

afterAll(() => started.forEach(timer => clearTimeout(timer)));

export {};
