import type { Card, ServerMessage } from '@releve/core';

// `ws.send` frames a message anew for each socket and writes it in two parts, which slows the fan-out by over a tenth.
// The layout is RFC 6455's. An event fits a NOTIFY's 8 KB, so it never needs the 64-bit length.
const FINAL_TEXT = 0x81;
const TWO_BYTE_LENGTH = 126;

function textFrame(start: Buffer, asciiEnd = ''): Buffer {
  const length = start.length + asciiEnd.length;
  const headerLength = length < TWO_BYTE_LENGTH ? 2 : 4;
  const frame = Buffer.allocUnsafe(headerLength + length);
  frame[0] = FINAL_TEXT;
  frame[1] = Math.min(length, TWO_BYTE_LENGTH);
  if (length >= TWO_BYTE_LENGTH) frame.writeUInt16BE(length, 2);
  frame.set(start, headerLength);
  frame.write(asciiEnd, headerLength + start.length, 'latin1');
  return frame;
}

export const frameOf = (message: ServerMessage) => textFrame(Buffer.from(JSON.stringify(message)));

/** Encodes a card once. The function returned completes it for one caller. */
export function cardFrames(card: Omit<Card, 'distanceM' | 'mine'>) {
  const start = Buffer.from(JSON.stringify({ type: 'request.new', request: card }).slice(0, -'}}'.length));
  return (distanceM: number, mine: boolean) =>
    textFrame(start, `,"distanceM":${distanceM},"mine":${String(mine)}}}`);
}
