import { create } from 'zustand';

/** Online means that the server answered the last call, whatever the radio says. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export function setOnline(online: boolean) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
