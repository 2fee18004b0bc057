import * as v from 'valibot';
import { hubCredentialSchema } from '../../home-assistant/access-tokens';
import { hubLinkSchema } from '../../home-assistant/hub-link';

/** A new optional field needs no new record version. */
export const accountSchema = v.object({
  id: v.string(),
  label: v.string(),
  /** Compared with the server's own before a token is sent. */
  serverId: v.string(),
  /** Absent from an account that was added with its Remote ID alone. */
  serverUrl: v.optional(v.string()),
  /** Tried when `serverUrl` fails. */
  remoteUrl: v.optional(v.string()),
  /** Tried when both URLs fail. */
  remoteId: v.optional(v.string()),
  /** The last Remote ID that reached the server, or that the server named as its own. */
  confirmedRemoteId: v.optional(v.string()),
  authMethod: v.picklist(['server', 'token', 'hub', 'relay']),
  username: v.string(),
  /** With the method `hub` or `relay`: the server is an add-on, and `serverUrl` is the hub's. */
  usesIngress: v.optional(v.boolean()),
  hub: v.optional(hubLinkSchema),
  /** Present when the app created the token. Only such a token is renewed or revoked. */
  tokenCreatedAt: v.optional(v.number()),
  /** Names the secrets' key after they have been replaced together with this record. */
  secretsRevision: v.optional(v.number()),
  needsSignIn: v.optional(v.boolean()),
  lastConnectedAt: v.optional(v.number()),
  /** As of the last connection. */
  serverVersion: v.optional(v.string()),
});

export type Account = v.InferOutput<typeof accountSchema>;

/** The gateway needs a server token, which a sign-in through Home Assistant may not yield. */
export function supportsRemoteId(method: Account['authMethod']): boolean {
  return method === 'server' || method === 'token';
}

/** Everything of an account that belongs in the secure store. Every field is optional. */
export const secretsSchema = v.object({
  token: v.optional(v.string()),
  hub: v.optional(hubCredentialSchema),
  /** The request headers of an access proxy, by the base URL that receives them. */
  headersByUrl: v.optional(v.record(v.string(), v.record(v.string(), v.string()))),
});

export type AccountSecrets = v.InferOutput<typeof secretsSchema>;

export interface AccountWithSecrets {
  account: Account;
  secrets: AccountSecrets;
}

/** The outcome of a successful Test. */
export type SignInResult = Omit<Account, 'id'> & { secrets: AccountSecrets };
