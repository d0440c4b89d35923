import {create} from 'zustand';

/** Whether our server answers, which a phone with full signal cannot promise. */
export const useConnection = create(() => ({
  online: true,
  /** It is there, but this phone refuses its certificate. */
  untrusted: false,
}));

export const useOnline = () => useConnection(state => state.online);

export function setOnline(online: boolean, untrusted = false) {
  const known = useConnection.getState();
  if (known.online !== online || known.untrusted !== untrusted) useConnection.setState({online, untrusted});
}
