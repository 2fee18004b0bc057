export const hub = {
  name: 'Home Assistant',
  cloud: 'Cloud',
  retry: 'Retry Home Assistant',
  routes: {
    local: 'Connected through Home Assistant',
    remote: 'Connected remotely through Home Assistant',
  },
  form: {
    hubHint:
      'Enter the address of Home Assistant or of Music Assistant. You’ll log in on Home Assistant’s own page.',
    relayHint:
      'Listen from anywhere through Home Assistant Cloud. Enter Home Assistant’s address, at home or on nabu.casa, then log in on its own page.',
    useToken: 'Use a long-lived token instead',
    token: 'Home Assistant token',
    tokenHint: 'Create one in Home Assistant, under your profile › Security.',
  },
  page: {
    title: 'Log in',
    clientName: 'Home Assistant calls this app {{name}}. That name is only a label, not a website.',
    loadFailed: 'The page didn’t load',
    loadFailedDetail: 'Check that this phone can reach {{host}}.',
  },
  link: {
    title: 'Link Home Assistant',
    summary: 'Wake up to music. Home Assistant runs your alarms, even when this phone is off.',
    address: 'Home Assistant address',
    addressPlaceholder: 'homeassistant.local',
    submit: 'Log in',
    checkAgain: 'Check again',
    ready: 'Ready for alarms. You’ll find them under Scenes.',
    incomplete: 'Alarms need a little more setup.',
    signInAgain: 'Sign in again',
    unlinkHub: 'Unlink Home Assistant',
    unlink: 'Unlink',
    unlinkTitle: 'Unlink Home Assistant?',
    unlinkMessage: 'Your alarms stay on Home Assistant and keep playing.',
    unlinkFailed: 'Couldn’t unlink Home Assistant',
    notRevoked: 'Removed, but Home Assistant didn’t answer',
    notRevokedDetail: 'Delete this phone’s token there, under your profile › Security.',
  },
  requirements: {
    met: '{{name}}, done',
    missing: '{{name}}, missing. {{advice}}',
    version: {
      name: 'Home Assistant 2025.8 or newer',
      advice: 'Update Home Assistant.',
    },
    administrator: {
      name: 'Administrator',
      advice: 'Only a Home Assistant administrator can manage alarms. Sign in as one.',
    },
    integration: {
      name: 'Music Assistant integration',
      advice: 'Add it in Home Assistant, under Settings › Devices & services.',
    },
    players: {
      name: 'Exposed players',
      advice:
        'In Music Assistant, open a player’s settings and turn on “Expose this player to Home Assistant”.',
    },
  },
  errors: {
    unreachable: 'Home Assistant unreachable',
    notLinked: 'Home Assistant isn’t linked to this account.',
    notHub: 'Home Assistant didn’t answer at this address.',
    redirected:
      'Home Assistant’s address redirects to another one. Open it in a browser, then sign in at the address that the browser shows.',
    cloudUnreachable:
      'Home Assistant didn’t answer. Check the address, and that remote access is on under Settings › Home Assistant Cloud.',
    authorizationCanceled: 'Sign-in was canceled.',
    authorizationFailed: 'The sign-in didn’t finish. Try again.',
    credentialRejected: 'Home Assistant no longer accepts this sign-in.',
    tokenRejected: 'Home Assistant didn’t accept that token.',
    accessDenied:
      'Home Assistant refused access. This user may be turned off or limited to the home network.',
    notAdministrator: 'Only a Home Assistant administrator can change alarms.',
    noAddOn:
      'This Home Assistant doesn’t run the Music Assistant add-on. Enter Music Assistant’s own address instead.',
    noAddOnForCloud:
      'Cloud sign-in needs the Music Assistant add-on, and this Home Assistant doesn’t have it.',
    addOnStopped: 'The Music Assistant add-on is stopped. Start it in Home Assistant.',
    remoteAccessOff:
      'Remote access is off. Turn it on in Home Assistant, under Settings › Home Assistant Cloud.',
    noHubLogin:
      'This server doesn’t offer Home Assistant sign-in. Add its Home Assistant plugin, or sign in with your account.',
    headersUnsupported:
      'Proxy headers can’t be sent through Home Assistant. Remove them under More options.',
    automationNotLoaded:
      'Home Assistant didn’t load the alarm. Its configuration.yaml needs the line “automation: !include automations.yaml”.',
    automationNotFound: 'This alarm is no longer on Home Assistant.',
    foreignAutomation:
      'This automation no longer belongs to this app. Change it in Home Assistant.',
    templateInUri:
      'Home Assistant would read part of this item’s address as code. Add it to your library, or choose other music.',
    unexposedRoom: 'Home Assistant can’t see one of these rooms. Uncheck it, or expose it first.',
  },
} as const;
