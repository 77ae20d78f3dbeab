type EndpointNames = ReadonlySet<string | undefined>;

export const CHAT_ENDPOINT_NAMES: EndpointNames = new Set([
  'getChat',
  'listChats',
]);

export const DETAIL_ENDPOINT_NAMES: EndpointNames = new Set([
  'getChat',
  'getProfile',
]);

/** The queries whose responses are stored on the phone. */
export const PERSISTED_ENDPOINT_NAMES: EndpointNames = new Set([
  'getMe',
  'getGuardianLinks',
  'listLinkedCandidates',
  'listSuggestions',
  'listShortlist',
  'listInterests',
  'listChats',
  'getChat',
  'getProfile',
]);
