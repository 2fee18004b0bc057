export { createAccountManager, type AccountManager } from './account-manager';
export { AccountsContext, useAccounts, useAccountState } from './accounts-context';
export { AddAccountScreen } from './AddAccountScreen';
export { ConnectionBannerLayout } from './ConnectionBannerLayout';
export { WelcomeScreen } from './WelcomeScreen';
