import { cleanPastedText } from './pasted-text';

/** An opening bracket and any scheme, also a mistyped or repeated one. */
const PREFIX_PATTERN = /^[(<\s]*(https?[:/\\]+|[a-z][a-z\d+.-]*:\/\/)*/i;
const HOST_AND_PORT_PATTERN = /^(\[[^\]]*\]|[^:@]*)(:\d+)?$/;
/** Both a host with its port, and a user with the start of a password. */
const NAME_AND_DIGITS_PATTERN = /^[\w-]+:\d+$/;

interface AddressParts {
  /** The input without `userInfo`. */
  address: string;
  /** The `user:password` before the host, as typed. */
  userInfo?: string;
}

/**
 * Separates `user:password@` from a typed address. Unlike `URL`, it accepts `/`, `?` and `#` in the
 * password. Returns null when the host is ambiguous.
 */
export function splitUserInfo(input: string): AddressParts | null {
  const text = cleanPastedText(input);
  const prefix = PREFIX_PATTERN.exec(text)?.[0] ?? '';
  const location = text.slice(prefix.length);
  const [authority = ''] = location.split(/[/?#]/);
  const separatorIndex = location.lastIndexOf('@');
  if (separatorIndex === -1) return { address: input };
  if (NAME_AND_DIGITS_PATTERN.test(authority)) return null;
  if (HOST_AND_PORT_PATTERN.test(authority)) return { address: input };

  const hasOneSeparator = location.indexOf('@') === separatorIndex;
  if (separatorIndex > authority.length && !hasOneSeparator) return null;
  return {
    address: prefix + location.slice(separatorIndex + 1),
    userInfo: location.slice(0, separatorIndex),
  };
}
