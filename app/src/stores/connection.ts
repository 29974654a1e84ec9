import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

interface Connection {
  /** Whether the server can be reached, whatever the radio says. */
  online: boolean;
  /** A call has timed out, and none has been answered since it was sent. */
  callUnanswered: boolean;
  socketUnanswered: boolean;
}

export const useConnection = create<Connection>(() => ({
  online: true,
  callUnanswered: false,
  socketUnanswered: false,
}));

export const useOnline = () => useConnection((connection) => connection.online);

/** An unanswered call alone may be a slow server, and an unanswered socket a firewall. Both mean no network. */
function update(change: Partial<Connection>) {
  const next = { ...useConnection.getState(), ...change };
  if (next.callUnanswered && next.socketUnanswered) next.online = false;
  if (!shallow(next, useConnection.getState())) useConnection.setState(next);
}

export const setOnline = (online: boolean) => update({ online, callUnanswered: false });
export const setCallUnanswered = () => update({ callUnanswered: true });

/** A socket that answers also shows that the network was not to blame for the last timeout. */
export const setSocketUnanswered = (socketUnanswered: boolean) =>
  update(socketUnanswered ? { socketUnanswered } : { socketUnanswered, callUnanswered: false });
