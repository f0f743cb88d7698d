/** Work that runs while an account is open. It returns how to stop, which is awaited before the data closes. */
export type Service = () => () => void | Promise<void>;
