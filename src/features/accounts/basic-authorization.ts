import { encodeBase64 } from '../../remote-access/binary-string';

declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

interface Header {
  name: string;
  value: string;
}

const isAuthorization = ({ name }: Header) => name.toLowerCase() === 'authorization';
const isBasic = (header: Header) => isAuthorization(header) && /^basic /i.test(header.value);

/** A password that was typed without percent-encoding can contain a bare `%`. */
function decodeUserInfo(userInfo: string): string {
  try {
    return decodeURIComponent(userInfo);
  } catch {
    return userInfo;
  }
}

/** True when `headers` has an `Authorization` whose scheme is not Basic. */
export function hasOtherAuthorization(headers: Header[]): boolean {
  return headers.some((header) => isAuthorization(header) && !isBasic(header));
}

/** Returns the value of the Basic `Authorization` in `headers`. */
export function getBasicAuthorization(headers: Header[]): string | undefined {
  return headers.find(isBasic)?.value;
}

/** Returns `headers` with the `Authorization` that a browser sends for `userInfo` (RFC 7617). */
export function addBasicAuthorization(headers: Header[], userInfo: string): Header[] {
  const credentials = decodeUserInfo(userInfo.includes(':') ? userInfo : `${userInfo}:`);
  const value = `Basic ${encodeBase64(new TextEncoder().encode(credentials))}`;
  return [
    ...headers.filter((header) => !isAuthorization(header)),
    { name: 'Authorization', value },
  ];
}
