/** Whether a host name or address, as a URL or a setting gives it, is this machine's own. */
export const isLoopback = (host: string): boolean =>
  /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/.test(host);
