export { createAccountManager, type AccountManager } from './account-manager';
export { AccountsContext, useAccounts, useAccountState } from './accounts-context';
export { AccountsScreen } from './AccountsScreen';
export { AddAccountScreen } from './AddAccountScreen';
export { ConnectionBannerLayout } from './ConnectionBannerLayout';
export { EditAccountScreen } from './EditAccountScreen';
export { LinkHubScreen } from './hub/LinkHubScreen';
export { WelcomeScreen } from './WelcomeScreen';
