// partysocket copies each message into a `MessageEvent`, which React Native does not expose.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
