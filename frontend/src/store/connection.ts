import { create } from 'zustand';

/** Whether our own server answered the last request. The device's view of the network is not trusted. */
export const useConnection = create(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection((connection) => connection.isOnline);
