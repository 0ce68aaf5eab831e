export { changeLanguage, saveProfile } from './profile';
export { signIn, signOut } from './signIn';
export {
  profileReceived,
  selectLanguage,
  selectProfile,
  selectReady,
  selectServerUrl,
  selectSignedIn,
  serverUrlChanged,
} from './slices';
