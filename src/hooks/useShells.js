const NONE = [];

export const useShellsLeftRunning = () => NONE;
