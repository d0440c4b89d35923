import {create} from 'zustand';

/** Whether our server answers, which a phone with full signal cannot promise. */
export const useConnection = create(() => ({online: true}));

export const useOnline = () => useConnection(state => state.online);

export function setOnline(online: boolean) {
  if (useConnection.getState().online !== online) useConnection.setState({online});
}
